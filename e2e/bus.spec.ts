import { expect, getVisibleText, seedStores, test } from './fixtures';
import { LOCATION_GRANTED, MIXED_FAVORITES, TIPS_SEEN } from './sampleStores';

const ROUTE_307 = '/bus/routes/TPE16111';
// Tall enough for a list to render every stop of the route.
const TALL_VIEWPORT = { width: 390, height: 2200 };

test('choosing a pattern leaves only the plates of that pattern', async ({ page }, { config }) => {
  const getJson = async (path) => (await page.request.get(config.metadata.apiUrl + path)).json();
  const [pattern] = (await getJson(ROUTE_307)).patterns;
  const { vehicles } = await getJson(`${ROUTE_307}/estimates`);
  const listPlates = (isIncluded) =>
    vehicles
      .filter((vehicle) => vehicle.direction === pattern.direction && isIncluded(vehicle))
      .map(({ plate }) => plate)
      .sort();
  const allPlates = listPlates(() => true);
  const patternPlates = listPlates(({ patternId }) => patternId === pattern.id);
  const readPlates = async () => (await page.getByText(/^[A-Z]{3}-\d+$/).allTextContents()).sort();
  expect(patternPlates.length).toBeGreaterThan(0);
  expect(patternPlates.length).toBeLessThan(allPlates.length);
  await page.setViewportSize(TALL_VIEWPORT);
  await seedStores(page, TIPS_SEEN);
  await page.goto(ROUTE_307);
  await expect.poll(readPlates).toEqual(allPlates);

  await page.getByRole('checkbox', { name: pattern.labelEn }).click();

  await expect.poll(readPlates).toEqual(patternPlates);
});

test('a closed stop reads "Traffic: no stop" and is explained once', async ({ page }) => {
  const closedStop = page.getByRole('button', { name: /^Zhonghua Rd. North, Traffic: no stop/ });
  const tip = page.getByText('Buses are skipping a stop');
  await page.setViewportSize(TALL_VIEWPORT);
  await page.goto(ROUTE_307);
  await expect(tip).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(closedStop).toBeVisible();

  await page.reload();

  await expect(closedStop).toBeVisible();
  await expect(tip).toHaveCount(0);
});

test("at 00:30 the timetable lists the previous day's late trips", async ({ page, setServer }) => {
  await setServer({ time: '2027-03-09T00:30:00+08:00' });
  await seedStores(page, TIPS_SEEN);
  await page.goto('/bus/routes/TPE10390');

  await page.getByRole('button', { name: 'Today’s timetable' }).click();

  await expect(page.getByText('Past midnight from Mon, Mar 8')).toBeVisible();
  await expect(page.getByLabel(/^00:40, .*Next$/)).toBeVisible();
  await expect(page.getByLabel(/^01:10, /).first()).toBeVisible();
});

test('estimates that are 3 minutes old show their time', async ({ page, setServer }) => {
  await setServer({ fault: 'stale' });
  await seedStores(page, TIPS_SEEN);

  await page.goto(ROUTE_307);

  await expect(page.getByText(/^Updated 07:5[67]$/)).toBeVisible();
});

test('the keypad finds 紅30 and opens it', async ({ page }) => {
  await seedStores(page, TIPS_SEEN);
  await page.goto('/');
  await page.getByRole('button', { name: 'Buses', exact: true }).click();

  for (const name of ['Red', '3', '0'])
    await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('button', { name: /30, .* – / }).click();

  await expect(page.getByRole('tab', { name: /^To .*Palace/ })).toBeVisible();
});

test('Nearby lists buses, trains and bikes', async ({ page }) => {
  await seedStores(page, LOCATION_GRANTED);

  await page.goto('/nearby');

  await expect(page.getByRole('button', { name: /^307, To .*live/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bannan Line, To / }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Taipei Bus Station, \d+ bikes/ })).toBeVisible();
});

test('each type of favourite has a live card on Home', async ({ page }) => {
  await seedStores(page, { favorites: { favorites: MIXED_FAVORITES } });

  await page.goto('/');

  await expect(getVisibleText(page, /^Including \d e-bike/)).toBeVisible();
  await expect(getVisibleText(page, /^To Fuyuan/)).toBeVisible();
  await expect(page.getByText(/No longer served|No times available/)).toHaveCount(0);
});
