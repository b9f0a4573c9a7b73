import type { Page } from '@playwright/test';

import { expect, seedStores, test, type ServerControls } from '../fixtures';

const VARIANTS = {
  'zh-light': { width: 390, height: 844, settings: { language: 'zh-Hant', theme: 'light' } },
  'en-dark': { width: 390, height: 844, settings: { language: 'en', theme: 'dark' } },
  'en-narrow': { width: 320, height: 640, settings: { language: 'en', theme: 'light' } },
  'zh-large-text': {
    width: 390,
    height: 844,
    settings: { language: 'zh-Hant', theme: 'dark', textScale: 2 },
  },
  'zh-tablet': { width: 1180, height: 820, settings: { language: 'zh-Hant', theme: 'light' } },
  'en-tablet': { width: 1180, height: 820, settings: { language: 'en', theme: 'dark' } },
};
const SETTLE_MS = 500;

interface Scene {
  path: string;
  server?: ServerControls;
  stores?: Record<string, object>;
  /** Runs before the page loads, for example to intercept requests. */
  prepare?: (page: Page) => Promise<unknown>;
  act?: (page: Page) => Promise<unknown>;
  isLoading?: boolean;
}

/** Writes `screenshots/<variant>/<name>.png`. Select some with `--grep`. */
export function captureScene(name: string, scene: Scene) {
  for (const [variantName, { settings, ...viewport }] of Object.entries(VARIANTS)) {
    test(`${name} ${variantName}`, async ({ page, setServer }) => {
      const waitForContent = async () => {
        await page.waitForTimeout(SETTLE_MS);
        if (!scene.isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      };
      await page.setViewportSize(viewport);
      if (scene.server) await setServer(scene.server);
      await seedStores(page, { settings, ...scene.stores });
      await scene.prepare?.(page);
      await page.goto(scene.path);
      await page.getByLabel('Dev menu').evaluate((handle) => (handle.style.visibility = 'hidden'));
      await waitForContent();
      if (scene.act) await scene.act(page).then(waitForContent);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    });
  }
}
