import type { Page } from '@playwright/test';

import { expect, getVisibleText, test } from './fixtures';

const LANDSCAPE = { width: 1180, height: 820 };

test.use({ viewport: LANDSCAPE });

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true }).first();
}

async function openTaipeiFromSearch(page: Page) {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('taipei');
  await page.getByRole('button', { name: 'Taipei, TRA', exact: true }).first().click();
  await expect(getHeading(page, 'Taipei')).toBeVisible();
}

test('a search result opens to the right of the results', async ({ page }) => {
  await openTaipeiFromSearch(page);

  const field = (await page.getByRole('searchbox').boundingBox())!;
  const heading = (await getHeading(page, 'Taipei').boundingBox())!;
  expect(heading.x).toBeGreaterThan(field.x + field.width);
});

test('rotation keeps the query and the selection', async ({ page }) => {
  await openTaipeiFromSearch(page);

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(page.getByRole('searchbox')).toHaveValue('taipei');
  await expect(getHeading(page, 'Taipei')).toBeVisible();
});

test('resizing to one column and back keeps the selection', async ({ page }) => {
  await openTaipeiFromSearch(page);

  await page.setViewportSize({ width: 500, height: 820 });
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(getHeading(page, 'Taipei')).toBeVisible();

  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getHeading(page, 'Taipei')).toBeVisible();
});

for (const path of ['/', '/plan', '/favorites']) {
  test(`${path} opens as the list column`, async ({ page }) => {
    await page.goto(path);

    await expect(getVisibleText(page, /^Choose something on the left/)).toBeVisible();
  });
}

for (const modifier of ['Meta', 'Control']) {
  test(`${modifier}+F opens Search from another tab`, async ({ page }) => {
    await page.goto('/more');
    await expect(getHeading(page, 'More')).toBeVisible();

    await page.keyboard.press(`${modifier}+f`);

    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test(`${modifier}+1–5 switch tabs`, async ({ page }) => {
    await page.goto('/more');
    await expect(getHeading(page, 'More')).toBeVisible();

    for (const [index, name] of ['Home', 'Map', 'Plan', 'Favourites', 'More'].entries()) {
      await page.keyboard.press(`${modifier}+${index + 1}`);
      await expect(page.getByRole('tab', { selected: true, name })).toBeVisible();
    }
  });
}
