import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  emitFix,
  isPositionStreamActive,
  useFakeSystem,
} from '../../../dev/fakes/trackingServices';
import {
  buildCamera,
  buildFreewayRoutes,
  toRoadPosition,
  VIADUCT_EAST_M,
} from '../../../test/freewayBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { loadSummaries } from '../history/storage';

const CAMERAS = [buildCamera(700), buildCamera(800, { level: 'elevated' })];
const STEP_M = 52;

async function press(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(100);
}

async function startDrivingMode(options = {}) {
  await renderApp('freeway', { routes: buildFreewayRoutes(undefined, CAMERAS), ...options });
  await press('Start driving mode');
}

async function relaunchApp(device = {}) {
  await screen.unmount();
  await renderApp('freeway', { device });
}

async function driveNorth(startM, endM, eastM = VIADUCT_EAST_M) {
  for (let northM = startM; northM <= endM; northM += STEP_M) {
    await advanceTime(2000);
    const fix = { ...toRoadPosition(northM, eastM), speedKmh: 95, headingDeg: 0 };
    await act(() => emitFix({ ...fix, timeMs: Date.now() }));
  }
}

test('on the viaduct only the elevated camera is spoken and notified', async () => {
  await startDrivingMode();

  await driveNorth(0, 900);

  const { spokenTexts, delivered } = useFakeSystem.getState();
  expect(spokenTexts).toEqual(['Speed camera in 500 metres. The limit is 90.']);
  expect(delivered.map(({ title }) => title)).toEqual(['Camera in 490 m · Elevated']);
});

test('the display counts down to the camera', async () => {
  await startDrivingMode();

  await driveNorth(0, 520);

  expect(screen.getByLabelText('Camera in 280 m · Elevated, Limit 90, 95 km/h')).toBeOnTheScreen();
});

test('the display drops the last speed when GPS is lost', async () => {
  await startDrivingMode();
  await driveNorth(0, 520);

  await advanceTime(16_000);

  expect(screen.getByLabelText('Waiting for GPS')).toBeOnTheScreen();
});

test('a drive resumes offline after a relaunch and alerts from the cached cameras', async () => {
  await startDrivingMode();
  await relaunchApp({ isConnected: false });

  await driveNorth(0, 400);

  expect(useFakeSystem.getState().spokenTexts).toHaveLength(1);
});

test('the driver is told when there are no cameras to alert for', async () => {
  await startDrivingMode({ routes: {} });

  expect(screen.getByText(/^No speed-camera data yet/)).toBeOnTheScreen();
});

test('the answer to the level question decides which camera alerts', async () => {
  await startDrivingMode();
  await driveNorth(-30, 180, VIADUCT_EAST_M / 2);

  await press('Surface');
  await driveNorth(230, 900, VIADUCT_EAST_M / 2);

  expect(useFakeSystem.getState().delivered.map(({ body }) => body)).toEqual(['Limit 90 · 0.7K']);
});

test('an alert shows in the app when notifications are denied', async () => {
  useFakeSystem.setState({ notificationPermission: 'blocked' });
  await startDrivingMode();
  await press('Back');

  await driveNorth(0, 320);

  expect(screen.getByText('Camera in 490 m · Elevated')).toBeOnTheScreen();
});

test('denied location offers the settings and starts nothing', async () => {
  const location = { ...createFakeServices('').location, requestPermission: async () => 'blocked' };

  await startDrivingMode({ services: { location } });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(isPositionStreamActive()).toBe(false);
});

test('ending saves a drive named after its road', async () => {
  await startDrivingMode();
  await driveNorth(0, 1040);

  await press('End driving mode');

  expect(await loadSummaries()).toMatchObject([
    { kind: 'drive', title: { nameZh: '國道 1 號高架 北上' }, distancesM: { car: 1040 } },
  ]);
});

test('ending stops the position stream', async () => {
  await startDrivingMode();

  await press('End driving mode');

  expect(isPositionStreamActive()).toBe(false);
});

test('the screen stays on until driving mode ends', async () => {
  const release = jest.fn();
  await startDrivingMode({ services: { keepScreenOn: () => release } });
  expect(release).not.toHaveBeenCalled();

  await press('End driving mode');

  expect(release).toHaveBeenCalledTimes(1);
});

test('a drive that went nowhere is not saved', async () => {
  await startDrivingMode();

  await press('End driving mode');

  expect(await loadSummaries()).toEqual([]);
});

test('a drive that has not moved for an hour ends on the next launch', async () => {
  await startDrivingMode();
  await driveNorth(0, 1040);

  jest.setSystemTime(Date.now() + 61 * 60_000);
  await relaunchApp();

  expect(screen.getByRole('button', { name: 'Start driving mode' })).toBeOnTheScreen();
  expect(await loadSummaries()).toHaveLength(1);
});
