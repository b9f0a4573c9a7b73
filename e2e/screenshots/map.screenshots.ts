import type { Page } from '@playwright/test';

import { chooseInDevMenu, TODAY } from '../fixtures';
import { captureScene } from './capture';

const METRO_OPERATORS = [
  'TRTC',
  'NTMC',
  'TYMC',
  'TMRT',
  'KRTC',
  'LRT_KAOHSIUNG',
  'LRT_DANHAI',
  'LRT_ANKENG',
];
const ALL_LAYERS = { mapLayers: { trains: true, bus: true, coach: true, bike: true } };
const ZOOM_SETTLE_MS = 300;

const locateRider = (page: Page) => page.getByLabel(/^(Go to my location|移到我的位置)$/).click();

async function zoom(page: Page, levelCount: number) {
  const button = page.getByLabel(levelCount > 0 ? /^(Zoom in|放大)$/ : /^(Zoom out|縮小)$/);
  for (let index = 0; index < Math.abs(levelCount); index += 1) {
    await page.waitForTimeout(ZOOM_SETTLE_MS);
    await button.click();
  }
}

async function showKaohsiung(page: Page) {
  await chooseInDevMenu(page, 'Kaohsiung');
  await locateRider(page);
  await zoom(page, -3);
}

captureScene('map-island', { path: '/map' });
captureScene('map-train', {
  path: '/map',
  act: (page) =>
    page
      .getByLabel(/(Reported|業者回報|Estimated|推估位置)$/)
      .first()
      .click(),
});
captureScene('map-taipei', {
  path: '/map',
  act: (page) => locateRider(page).then(() => zoom(page, -3)),
});
captureScene('map-kaohsiung', { path: '/map', act: showKaohsiung });
captureScene('map-layers', { path: '/map', stores: ALL_LAYERS, act: locateRider });
captureScene('map-layers-too-wide', { path: '/map', stores: ALL_LAYERS });
captureScene('map-pin', {
  path: '/map',
  act: (page) => page.mouse.click(170, 330, { delay: 900 }),
});
captureScene('map-live-unavailable', { path: '/map', server: { fault: 'serverError' } });
captureScene('map-failed', {
  path: '/map',
  prepare: (page) => page.route('**/network', (route) => route.abort()),
});
captureScene('station-list', { path: '/stations' });
for (const operator of METRO_OPERATORS) {
  captureScene(`metro-map-${operator}`, { path: `/metro-map?operator=${operator}` });
}
captureScene('metro-map-codes', { path: '/metro-map', act: (page) => zoom(page, 2) });
captureScene('train-map', { path: `/trains/TRA/105/map?serviceDate=${TODAY}` });
captureScene('bus-route-map', { path: '/bus/routes/TPE16111/map' });
