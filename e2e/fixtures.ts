import { test as base, expect, type Page } from '@playwright/test';

/** The date on which the end-to-end server starts: an ordinary Monday. */
export const TODAY = '2027-03-08';

export interface ServerControls {
  /** `HH:mm` today, or a full ISO time. */
  time?: string;
  fault?: string;
  faultPath?: string;
  keepsCache?: boolean;
}

/** Seeds the app's stores, by name, for the first page load of a test. */
export async function seedStores(page: Page, stores: Record<string, object>) {
  await page.addInitScript((entries) => {
    for (const [name, state] of entries) {
      const key = `daohang.${name}`;
      if (!localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
    }
  }, Object.entries(stores));
}

export async function chooseInDevMenu(page: Page, choice: string) {
  await page.getByLabel('Dev menu').dispatchEvent('click');
  await page.getByRole('checkbox', { name: choice, exact: true }).click();
  await page
    .getByRole('button', { name: /^(Close|關閉)$/ })
    .last()
    .click();
}

/** Screens lower in a stack stay in the document, so text is looked up among the visible ones. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export const test = base.extend<{ setServer: (controls: ServerControls) => Promise<void> }>({
  // Each test starts at 08:00 with no fault, and fails on an uncaught error in the app.
  setServer: [
    async ({ request, page }, provide, { config }) => {
      const setServer = async ({ time, ...controls }: ServerControls) => {
        const now = time?.length === 5 ? `${TODAY}T${time}:00+08:00` : time;
        const url = `${config.metadata.apiUrl}/dev/controls`;
        await expect(await request.patch(url, { data: { now, ...controls } })).toBeOK();
      };
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await setServer({ time: '08:00', fault: 'none' });
      await provide(setServer);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
