import { useFakeSystem } from '../../../dev/fakes/trackingServices';
import { buildEstimate, buildEstimates } from '../../../test/busBuilders';
import {
  advanceTo,
  buildLineLeg,
  buildRideStatus,
  launchTracking,
  listDelivered,
  toEpochMs,
} from '../../../test/trackingBuilders';
import { useEntitlement } from '../premium/entitlement';
import { usePin, type PinTarget } from './pin';

const TRAIN = {
  type: 'train',
  operator: 'TRA',
  trainNo: '123',
  serviceDate: '2027-03-08',
  stopIndex: 1,
} as const;

const getCountdown = () => useFakeSystem.getState().countdown;

function pinDepartures(target: PinTarget, times: string[]) {
  const departures = times.map((time) => ({
    badge: { nameZh: '區間 123', nameEn: 'Local 123' },
    colorHex: '#1B4F9C',
    headsign: { nameZh: '新竹', nameEn: 'Hsinchu' },
    platform: '3A',
    departAtMs: toEpochMs(time),
    isLive: true,
    delayMin: 0,
    isCancelled: false,
  }));
  const stop = { nameZh: '臺北', nameEn: 'Taipei' };
  const nowMs = Date.now();
  usePin.setState({
    pin: { id: 'pin', target, stop, startedAtMs: nowMs, updatedAtMs: nowMs, departures },
  });
}

const pinTrain = (time: string) =>
  pinDepartures({ ...TRAIN, scheduledAtMs: toEpochMs(time) }, [time]);

test('a pinned train counts down to its estimate and links to its screen', async () => {
  await launchTracking({ '/rides/trains/123': () => buildRideStatus(4) });
  pinTrain('08:10');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getCountdown()).toMatchObject({
    badge: 'Local 123',
    title: 'To Hsinchu',
    timeText: 'Departs 08:14 · 4 min late',
    targetAtMs: toEpochMs('08:14'),
    path: 'trains/TRA/123?serviceDate=2027-03-08&stopIndex=1',
  });
});

test('without updates, the content itself turns into a clock time and a stale mark', async () => {
  await launchTracking();

  pinTrain('08:23');

  expect(getCountdown()).toMatchObject({
    staleAtMs: toEpochMs('08:10'),
    clockText: '08:23',
    staleText: 'Updated 08:00. May have changed.',
  });
});

test('a pinned bus alerts once when its estimate drops below 5 min', async () => {
  const { api } = await launchTracking();
  pinDepartures({ type: 'bus', routeId: 'TPE307', direction: 0, stopId: 'BUS:TPE1' }, ['08:12']);
  await advanceTo('08:01');

  api.routes['/bus/routes/TPE307/estimates'] = buildEstimates([buildEstimate({ etaSec: 270 })]);
  await advanceTo('08:04');

  expect(listDelivered()).toEqual(['08:01 Local 123 leaves in 3 min']);
});

test('a pinned train is unpinned after it leaves', async () => {
  await launchTracking();
  pinTrain('08:10');

  await advanceTo('08:11');

  expect([usePin.getState().pin, getCountdown()]).toEqual([null, null]);
});

test('a pinned station moves on to its next departure', async () => {
  await launchTracking();
  pinDepartures({ type: 'station', stopId: 'TRA:1000' }, ['08:02', '08:09']);

  await advanceTo('08:03');

  expect(getCountdown()?.clockText).toBe('08:09');
});

test('the free countdown ends with a notice after 1 h, and the alert still fires', async () => {
  await launchTracking();
  pinTrain('09:10');

  await advanceTo('09:06');

  expect(getCountdown()).toBeNull();
  expect(listDelivered()).toEqual(['09:00 Live Mode has ended', '09:05 Local 123 leaves in 5 min']);
});

test('the premium countdown lasts 8 h', async () => {
  await launchTracking();
  useEntitlement.setState({ tier: 'premium' });

  pinTrain('09:10');

  expect(getCountdown()?.endAtMs).toBe(toEpochMs('16:00'));
});

test('a trip counts down to its departure, then to the stop', async () => {
  const app = await launchTracking();
  app.startPlan([buildLineLeg(['08:06', '08:08', '08:10'])]);
  expect(getCountdown()).toMatchObject({ title: 'Board at Stop 0, 08:06', clockText: '08:06' });

  await advanceTo('08:07');

  expect(getCountdown()).toMatchObject({
    title: 'Get off in 2 stops',
    timeText: 'Stop 2 at 08:10',
  });
});
