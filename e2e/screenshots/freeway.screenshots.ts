import type { Page } from '@playwright/test';

import { chooseInDevMenu } from '../fixtures';
import { captureScene } from './capture';

const path = '/freeway';

const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();
const openCamera = (page: Page) => press(page, /^(Live camera|即時影像)/);
const startDriving = (page: Page) => press(page, /Start driving mode|開始行車模式/);

function simulateDrive(name: string, expectedText: RegExp) {
  return async (page: Page) => {
    await startDriving(page);
    await chooseInDevMenu(page, name);
    await page.getByText(expectedText).first().waitFor();
  };
}

captureScene('freeway', { path });
captureScene('freeway-detectors', { path, act: (page) => press(page, /^汐止端( to |到)/) });
captureScene('freeway-loading', { path, server: { fault: 'timeout' }, isLoading: true });
captureScene('freeway-unavailable', { path, server: { fault: 'serverError' } });
captureScene('freeway-offline', { path, act: (page) => chooseInDevMenu(page, 'offline') });
captureScene('freeway-closed', {
  path,
  stores: { roadChoice: { roadId: '000020', direction: 'westbound' } },
});
captureScene('freeway-map', {
  path,
  stores: { roadChoice: { roadId: '00001A' } },
  act: (page) => press(page, /Show map|顯示地圖/),
});
captureScene('freeway-map-segment', {
  path,
  stores: { roadChoice: { roadId: '000050' } },
  async act(page) {
    await press(page, /Show map|顯示地圖/);
    await press(page, /^坪林 →/);
  },
});
captureScene('freeway-camera', { path, act: openCamera });
captureScene('freeway-camera-loading', {
  path,
  prepare: (page) => page.route('**/cctv/**', () => undefined),
  act: openCamera,
  isLoading: true,
});
captureScene('freeway-camera-failed', {
  path,
  prepare: (page) => page.route('**/cctv/**', (route) => route.abort()),
  act: openCamera,
});
captureScene('driving-no-data', {
  path,
  prepare: (page) => page.route('**/freeway/**', (route) => route.abort()),
  act: startDriving,
});
captureScene('driving-alert', { path, act: simulateDrive('Viaduct at 95', /Camera in|公尺測速/) });
captureScene('driving-question', { path, act: simulateDrive('Weak GPS', /Are you on|你在高架/) });
