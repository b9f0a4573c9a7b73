import type { Page } from '@playwright/test';

import { chooseInDevMenu, expect, getVisibleText, seedStores, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await seedStores(page, { settings: { language: 'en' } });
  await page.goto('/freeway');
});

function listNotificationBodies(page: Page) {
  return page.evaluate(() => {
    const { state } = JSON.parse(localStorage.getItem('daohang.devSystem')!);
    return state.delivered.map(({ body }: { body: string }) => body);
  });
}

test('an elevated camera alerts at 95 km/h and the surface camera below it does not', async ({
  page,
}) => {
  test.slow();
  await page.getByRole('button', { name: 'Start driving mode' }).click();

  await chooseInDevMenu(page, 'Viaduct at 95');

  await expect(getVisibleText(page, /Camera in \d+ m · Elevated/)).toBeVisible({ timeout: 20_000 });
  await expect(getVisibleText(page, 'No known camera ahead')).toBeVisible({ timeout: 30_000 });
  expect(await listNotificationBodies(page)).toEqual(['Limit 90 · 國道一號汐五高架南向18公里']);
});

test('a long press plays the local camera feed', async ({ page }) => {
  await page.getByRole('button', { name: /^基隆端 to 五堵/ }).click({ delay: 800 });

  await expect(page.getByTestId('camera-view')).toBeVisible();
  await expect(page.getByText('Connecting to the camera')).toBeHidden();
});
