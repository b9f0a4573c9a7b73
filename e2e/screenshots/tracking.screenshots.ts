import type { Page } from '@playwright/test';

import { seedHistory } from '../sampleHistory';
import { TIPS_SEEN } from '../sampleStores';
import { captureScene } from './capture';

const PLAN = '/plan?origin=TRTC:BL08&destination=TRA:1210';
const METRO_PLAN = '/plan?origin=TRTC:BL08&destination=TRTC:R16';
const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).last().click();

async function startTrip(page: Page) {
  await page
    .getByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ })
    .first()
    .click();
  await press(page, /Start trip|開始行程/);
}

/** Restarts the app at `path`, `minutes` after the trip's first ride leaves. */
async function resumeTrip(page: Page, path: string, minutes: number, delayMin = 0) {
  await startTrip(page);
  await page.getByRole('button', { name: /End trip|結束行程/ }).waitFor();
  // A page without the app, so that nothing overwrites the stored progress.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const departAtMs = await page.evaluate((offsetMs) => {
    const stored = JSON.parse(localStorage.getItem('daohang.tripProgress')!);
    const { legs } = JSON.parse(localStorage.getItem('daohang.trip')!).state.trip;
    stored.state.progress.offsetMs += offsetMs;
    localStorage.setItem('daohang.tripProgress', JSON.stringify(stored));
    return legs.find(({ ride }: { ride: unknown }) => ride).stops[0].departAtMs;
  }, delayMin * 60_000);
  const nowMs = departAtMs + (minutes + delayMin) * 60_000;
  const apiUrl = `http://127.0.0.1:${Number(new URL(page.url()).port) - 82}`;
  await page.request.patch(`${apiUrl}/dev/controls`, {
    data: { now: new Date(nowMs).toISOString() },
  });
  await page.goto(path);
  await page.getByLabel('Dev menu').evaluate((handle) => (handle.style.visibility = 'hidden'));
}

captureScene('tracking-boarding', {
  path: PLAN,
  stores: { devSystem: { notificationPermission: 'blocked' } },
  act: startTrip,
});
captureScene('tracking-riding', {
  path: METRO_PLAN,
  act: (page) => resumeTrip(page, '/tracking', 4.6),
});
captureScene('tracking-missed', {
  path: PLAN,
  act: (page) => resumeTrip(page, '/tracking', 0.5, 40).then(() => press(page, /Dismiss|關閉提醒/)),
});
captureScene('tracking-bar', {
  path: METRO_PLAN,
  act: async (page) => {
    await resumeTrip(page, '/stations/TRA:1000', 3);
    await press(page, /Pin to lock screen|釘選到鎖定畫面/);
    await page.waitForTimeout(3000);
  },
});
captureScene('tracking-end', {
  path: METRO_PLAN,
  act: (page) => startTrip(page).then(() => press(page, /End trip|結束行程/)),
});
captureScene('tracking-finished', {
  path: METRO_PLAN,
  async act(page) {
    await startTrip(page);
    await press(page, /End trip|結束行程/);
    await press(page, /End and save|結束並儲存/);
  },
});
captureScene('tracking-walking', {
  path: '/plan?origin=25.0455,121.5255&destination=TRA:3300',
  act: startTrip,
});
captureScene('tracking-denied', {
  path: METRO_PLAN,
  stores: { dev: { locationPermission: 'blocked' } },
  act: startTrip,
});
captureScene('tracking-idle', { path: '/tracking' });
captureScene('tracking-train', {
  path: '/trains/TRA/101',
  server: { time: '06:30' },
  act: (page) => press(page, /Alert me|提醒我/),
});
captureScene('tracking-bus', {
  path: '/bus/routes/TPE16111',
  stores: TIPS_SEEN,
  act: (page) =>
    page
      .getByRole('button', { name: /Wanhua|萬華車站/ })
      .first()
      .click(),
});
captureScene('tracking-settings', { path: '/settings/alerts' });
captureScene('history-empty', { path: '/history' });
captureScene('history', { path: '/history', prepare: seedHistory });
captureScene('history-heatmap', { path: '/history/heatmap', prepare: seedHistory });
captureScene('history-record', { path: '/history/records/sample-0', prepare: seedHistory });
