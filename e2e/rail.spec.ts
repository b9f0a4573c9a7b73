import { chooseInDevMenu, expect, getVisibleText, seedStores, test, TODAY } from './fixtures';

test('acceptance 1: a station saved from its board appears on Home', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(getVisibleText(page, 'No favourites yet')).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).last().click();
  await page.getByRole('searchbox').fill('台北');
  await page.getByRole('button', { name: 'Taipei, TRA' }).click();
  await page.getByRole('button', { name: 'Add to favourites' }).last().click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /^TRA Taipei 08:\d\d/ })).toBeVisible();
});

test('acceptance 5: data three minutes old shows its update time', async ({ page, setServer }) => {
  await setServer({ time: '08:00', fault: 'stale' });

  await page.goto('/stations/TRA:1000');

  await expect(page.getByText(/^Updated 07:5[78]$/)).toBeVisible();
});

test('acceptance 9: offline, a cached board shows with its timestamp', async ({ page }) => {
  await page.goto('/stations/TRA:1000');
  await page.waitForFunction(() =>
    localStorage.getItem('daohang.queryCache')?.includes('railBoard'),
  );

  await chooseInDevMenu(page, 'offline');
  await page.reload();

  await expect(page.getByText(/^You’re offline. Showing times from 08:0\d/)).toBeVisible();
  await expect(getVisibleText(page, 'To Hsinchu')).toBeVisible();
});

test('acceptance 9: offline, the planner shows its message', async ({ page }) => {
  await seedStores(page, { dev: { isConnected: false } });

  await page.goto('/plan');

  await expect(page.getByText('Planning needs a connection')).toBeVisible();
});

test('a source outage falls back to scheduled times', async ({ page, setServer }) => {
  await setServer({ fault: 'serverError' });

  await page.goto('/stations/TRA:1000');

  await expect(page.getByText('Live data unavailable')).toBeVisible();
  await expect(page.getByText('On time')).toHaveCount(0);
});

test("a train on the board after midnight opens yesterday's run", async ({ page, setServer }) => {
  await setServer({ time: '2027-03-09T00:05:00+08:00' });
  await page.goto('/stations/TRA:3300');

  await page
    .getByRole('button', { name: /^Tze-Chiang 181/ })
    .first()
    .click();

  await expect(page).toHaveURL(new RegExp(`serviceDate=${TODAY}`));
  await expect(page.getByText(/^Qidu → Changhua.*Mon, Mar 8$/)).toBeVisible();
});

test("one board's tabs lead from TRA to the metro's live countdowns", async ({ page }) => {
  await page.goto('/stations/TRA:1000');

  await page.getByRole('tab', { name: 'Taipei Metro' }).click();

  await expect(page.getByRole('button', { name: /^To Tamsui, .*live.*car 6/ })).toBeVisible();
});

test('a saved metro destination counts down on Home', async ({ page }) => {
  await page.goto('/stations/TRTC:BL12');

  await page.getByRole('button', { name: /^To Tamsui/ }).click();
  await page.getByRole('button', { name: 'Add to favourites' }).last().click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getVisibleText(page, 'R to Tamsui')).toBeVisible();
});

test('a THSR train is booked through its deep link', async ({ page }) => {
  await page.goto('/stations/THSR:1000?destinationId=THSR:1070');

  await page.getByRole('button', { name: /^THSR 0805.*Standard \$1,490/ }).click();
  await page.getByRole('button', { name: 'Book' }).click();

  await expect(page.getByText(`https://booking.example/hsr/${TODAY}/0805`)).toBeVisible();
});
