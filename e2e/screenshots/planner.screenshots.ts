import type { Page } from '@playwright/test';

import { captureScene } from './capture';

const OPTIONS = '/plan?destination=TRA:3300';
const stores = {
  dev: { locationPermission: 'granted', position: { lat: 25.0455, lon: 121.5255 } },
};
const press = (name: RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();
const openFastest = press(/Fastest|最快/);

captureScene('plan-empty', { path: '/plan' });
captureScene('plan-picker', { path: '/plan', act: press(/^(To|目的地)$/) });
captureScene('plan-map-picker', {
  path: '/plan',
  stores,
  act: (page) => press(/^(To|目的地)$/)(page).then(() => press(/on the map|在地圖上/)(page)),
});
captureScene('plan-options', { path: OPTIONS, stores });
captureScene('plan-service-ended', {
  path: '/plan?origin=TRA:7000&destination=TRA:3300',
  server: { time: '23:30' },
});
captureScene('plan-no-stop', { path: '/plan?origin=23.4700,120.9570&destination=TRA:3300' });
captureScene('plan-offline', { path: OPTIONS, stores: { dev: { isConnected: false } } });
captureScene('plan-time', { path: OPTIONS, stores, act: press(/Leave now|現在出發/) });
captureScene('plan-modes', { path: OPTIONS, stores, act: press(/All modes|所有運具/) });
captureScene('plan-detail', { path: OPTIONS, stores, act: openFastest });
captureScene('plan-map', {
  path: OPTIONS,
  stores,
  act: (page) => openFastest(page).then(() => press(/Show map|顯示地圖/)(page)),
});
captureScene('plan-settings', { path: '/settings/planner' });
captureScene('pairs-empty', { path: '/station-pairs' });
captureScene('pairs', { path: '/station-pairs?origin=TRA:1000&destination=TRA:3300' });
