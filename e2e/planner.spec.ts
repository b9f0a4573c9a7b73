import type { Page } from '@playwright/test';

import { expect, getVisibleText, test } from './fixtures';

async function chooseStations(page: Page, origin: string, destination: string) {
  for (const [field, name] of [
    ['From', origin],
    ['To', destination],
  ]) {
    await page.getByRole('button', { name: field, exact: true }).click();
    await page.getByRole('searchbox').fill(name.split(',')[0]);
    await page.getByRole('button', { name, exact: true }).click();
  }
}

test('a rider plans a rail trip and opens its train', async ({ page }) => {
  await page.goto('/plan');
  await chooseStations(page, 'Hualien, TRA', 'Taitung, TRA');

  await page.getByRole('button', { name: /Fastest/ }).click();
  await page.getByRole('button', { name: /^Puyuma \d+ To / }).click();

  await expect(getVisibleText(page, /^Leaves Hualien (in|at)$/)).toBeVisible();
});

test('a rider lists the high-speed trains between two stations with their fare', async ({
  page,
}) => {
  await page.goto('/station-pairs');

  await chooseStations(page, 'Taipei, THSR', 'Zuoying, THSR');

  await expect(
    page.getByRole('button', { name: /^08:\d\d – .*THSR \d+, Direct · \$[\d,]+/ }).first(),
  ).toBeInViewport();
});
