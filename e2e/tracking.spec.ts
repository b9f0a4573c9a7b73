import type { Page } from '@playwright/test';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import { chooseInDevMenu, expect, getVisibleText, seedStores, test } from './fixtures';

// Taipei Main Station to Shilin on the red line: six stops.
const RED_LINE_PLAN = '/plan?origin=TRTC:R10&destination=TRTC:R16';
const REPLAY = { timeout: 90_000 };

test.setTimeout(180_000);

async function startTrip(page: Page, path: string) {
  await seedStores(page, { settings: { language: 'en' } });
  await page.goto(path);
  await page
    .getByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start trip' }).click();
  await expect(page.getByRole('button', { name: 'End trip' })).toBeVisible();
}

function readStoredValues(page: Page, prefix: string) {
  return page.evaluate(
    (keyPrefix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, text]) => JSON.parse(text)),
    prefix,
  );
}

test('check 7: the alert fires 2 stops before the destination', async ({ page }) => {
  await startTrip(page, RED_LINE_PLAN);

  await chooseInDevMenu(page, 'replay ride');

  await expect(page.getByRole('alert')).toContainText('Get off in 2 stops', REPLAY);
  await expect(getVisibleText(page, 'Trip finished')).toBeVisible(REPLAY);
  const [{ state }] = await readStoredValues(page, 'daohang.devSystem');
  const [record] = await readStoredValues(page, 'daohang.history.v1.record');
  const alerts = state.delivered.filter(
    ({ title }: { title: string }) => title === 'Get off in 2 stops',
  );
  expect(alerts).toHaveLength(1);
  expect(Math.abs(alerts[0].atMs - Date.parse(record.stationTimes.at(-3).actual))).toBeLessThan(
    30_000,
  );
});

test('check 8: with 500 m accuracy, the points are estimated and follow the line', async ({
  page,
}) => {
  await startTrip(page, RED_LINE_PLAN);

  await chooseInDevMenu(page, 'replay underground');

  await expect(getVisibleText(page, 'No GPS · estimated')).toBeVisible(REPLAY);
  await page.getByRole('button', { name: 'View record' }).click(REPLAY);
  await expect(getVisibleText(page, /^Estimated$/)).toBeVisible();
  const [{ points, plannedPaths }] = await readStoredValues(page, 'daohang.history.v1.record');
  const line = { type: 'LineString' as const, coordinates: plannedPaths.flat() };
  expect(points.length).toBeGreaterThan(20);
  for (const { lat, lon, estimated } of points) {
    const nearest = nearestPointOnLine(line, [lon, lat], { units: 'meters' });
    expect([estimated, nearest.properties.pointDistance < 5]).toEqual([true, true]);
  }
});

test('check 11: a deleted record is gone after a restart', async ({ page }) => {
  await startTrip(page, RED_LINE_PLAN);
  await page.getByRole('button', { name: 'End trip' }).click();
  await page.getByRole('button', { name: 'End and save' }).click();
  await expect(getVisibleText(page, 'Trip finished')).toBeVisible();
  await page.goto('/history');

  await page.getByRole('button', { name: /→ Shilin/ }).click();
  await page.getByRole('button', { name: 'Delete this record' }).click();
  await expect(getVisibleText(page, 'Record deleted')).toBeVisible();
  await page.goto('/history');

  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  expect(await readStoredValues(page, 'daohang.history.v1.record')).toEqual([]);
});

test('the dev menu replays a sample ride with a transfer', async ({ page }) => {
  await seedStores(page, { settings: { language: 'en' } });
  await page.goto('/tracking');

  await chooseInDevMenu(page, 'replay ride');

  await expect(getVisibleText(page, /Get ready to change to R/)).toBeVisible(REPLAY);
});

test('a bus trip between two points ends by itself, with a measured arrival', async ({ page }) => {
  await seedStores(page, { planner: { excludedModes: ['tra', 'thsr', 'metro'] } });
  await startTrip(page, '/plan?origin=25.0345,121.5010&destination=25.0465,121.5200');

  await chooseInDevMenu(page, 'replay ride');

  await expect(getVisibleText(page, 'Trip finished')).toBeVisible({ timeout: 150_000 });
  const [record] = await readStoredValues(page, 'daohang.history.v1.record');
  expect(Object.keys(record.distancesM).sort()).toEqual(['bus', 'walk']);
  expect(record.stationTimes.at(-1).actual).not.toBeNull();
});
