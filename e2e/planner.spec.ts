import type { Page, Response } from '@playwright/test';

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

test('acceptance 6: with bus excluded, no option has a bus leg', async ({ page }) => {
  const listModes = async (response: Promise<Response>) => {
    const { plans } = await (await response).json();
    return plans.flatMap((plan) => plan.legs.map((leg) => leg.mode));
  };
  const withBus = page.waitForResponse(/\/plans\?/);
  await page.goto('/plan?origin=25.0455,121.5255&destination=TRA:3300');
  expect(await listModes(withBus)).toContain('bus');

  const withoutBus = page.waitForResponse(/\/plans\?.*modes=/);
  await page.getByRole('button', { name: 'All modes' }).click();
  await page.getByRole('checkbox', { name: 'Bus', exact: true }).click();

  expect(await listModes(withoutBus)).not.toContain('bus');
  await expect(page.getByRole('button', { name: /Fastest/ })).toBeAttached();
});
