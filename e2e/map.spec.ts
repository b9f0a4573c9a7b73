import type { Page } from '@playwright/test';

import { chooseInDevMenu, expect, getVisibleText, test } from './fixtures';

const getMarker = (page: Page, name: string | RegExp) =>
  page.getByTestId('map').getByRole('button', { name });

async function getCenter(page: Page, name: string) {
  const { x, y, width, height } = (await getMarker(page, name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a tap beside a station opens its board', async ({ page }) => {
  await page.goto('/map');
  await page.getByRole('checkbox', { name: 'Trains' }).click();
  const { x, y } = await getCenter(page, 'Hualien, TRA');

  await page.mouse.click(x + 15, y);

  await expect(page.getByRole('heading', { name: 'Hualien' })).toBeVisible();
});

test('dragging from a station pans the map without opening the board', async ({ page }) => {
  await page.goto('/map');
  const { x, y } = await getCenter(page, 'Hualien, TRA');

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 150, y, { steps: 15 });
  await page.mouse.up();

  await expect.poll(async () => (await getCenter(page, 'Hualien, TRA')).x).toBeLessThan(x - 100);
  await expect(page).toHaveURL(/\/map$/);
});

test("a train's card opens its detail", async ({ page }) => {
  await page.goto('/map');

  await getMarker(page, /, (Reported|Estimated)$/)
    .first()
    .click();
  await page.getByRole('button', { name: /To .*(→|At )/ }).click();

  await expect(page).toHaveURL(/trainNo=\d+/);
});

test('holding a point offers a trip to it', async ({ page }) => {
  await page.goto('/map');
  await expect(getMarker(page, 'Hualien, TRA')).toBeVisible();

  await page.mouse.click(195, 420, { delay: 900 });
  await page.getByRole('button', { name: 'Plan a trip' }).click();
  await getVisibleText(page, 'To here').click();

  await expect(page).toHaveURL(/destination=2\d\.\d+(,|%2C)12\d\./);
});

test('a layer is still on after a restart', async ({ page }) => {
  await page.goto('/map');
  await page.getByRole('checkbox', { name: 'Bikes' }).click();

  await page.reload();
  await page.getByRole('button', { name: 'Go to my location' }).click();

  await expect(getMarker(page, /bike station/).first()).toBeAttached();
});

test('offline, the stations are still drawn', async ({ page }) => {
  await page.goto('/map');
  await expect(getMarker(page, 'Hualien, TRA')).toBeVisible();

  await chooseInDevMenu(page, 'offline');

  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await expect(getMarker(page, 'Hualien, TRA')).toBeVisible();
});

test("a metro map's station opens its board", async ({ page }) => {
  await page.goto('/metro-map?operator=KRTC');

  await getMarker(page, /^Formosa Boulevard/).click();

  await expect(page).toHaveURL(/stations\/KRTC/);
});
