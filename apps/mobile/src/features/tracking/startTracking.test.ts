import {
  emitFix,
  isPositionStreamActive,
  useFakeSystem,
} from '../../../dev/fakes/trackingServices';
import { buildEstimate, buildEstimates } from '../../../test/busBuilders';
import {
  advanceTo,
  buildLineLeg,
  buildRideStatus,
  getStopPosition,
  launchTracking,
  listDelivered,
} from '../../../test/trackingBuilders';
import { loadRecords, loadSummaries } from '../history/storage';
import { useSettings } from '../settings/store';
import { useActiveTrip, useTripPoints } from './store';
import { endTrip } from './tripActions';
import { useVoice } from './voice';

const RIDE = buildLineLeg(['08:06', '08:08', '08:10', '08:12', '08:14']);
const CONNECTION = buildLineLeg(['08:19', '08:25'], { firstStop: 4, trainNo: '456' });

async function reachStop(stopNumber: number, clockTime: string) {
  await advanceTo(clockTime);
  emitFix(getStopPosition(stopNumber));
}

async function loadOnlyRecord() {
  const records = await loadRecords((await loadSummaries()).map(({ id }) => id));
  expect(records).toHaveLength(1);
  return records[0]!;
}

describe('alerts', () => {
  test('they fire with no fix and no JavaScript, because the system holds them', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    app.kill();
    await advanceTo('08:15');

    expect(listDelivered()).toEqual([
      '08:01 Local 123 leaves in 5 min',
      '08:10 Get off in 2 stops',
      '08:14 Arriving at Stop 4',
    ]);
  });

  test('the stop alert fires 3 min ahead when that comes before 2 stops ahead', async () => {
    const app = await launchTracking();
    app.startPlan([buildLineLeg(['08:06', '08:07', '08:08', '08:09', '08:10'])]);

    await advanceTo('08:08');

    expect(listDelivered().at(-1)).toBe('08:07 Get off in 3 stops');
  });

  test('the stop alert never fires before departure', async () => {
    const app = await launchTracking();
    app.startPlan([buildLineLeg(['08:06', '08:08'])]);

    await advanceTo('08:07');

    expect(listDelivered().at(-1)).toBe('08:06 Get off at the next stop');
  });

  test('a reminder follows at 3 min when the stop alert is over 5 min ahead', async () => {
    const app = await launchTracking();
    app.startPlan([buildLineLeg(['08:06', '08:08', '08:11', '08:14'])]);

    await advanceTo('08:13');

    expect(listDelivered().slice(1)).toEqual([
      '08:08 Get off in 2 stops',
      '08:11 Get off at the next stop',
    ]);
  });

  test('a fix that shows the ride to be late moves the scheduled alert', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    await reachStop(0.5, '08:09');
    app.kill();
    await advanceTo('08:13');

    expect(listDelivered().at(-1)).toBe('08:12 Get off in 2 stops');
  });

  test('a live delay moves the scheduled alerts', async () => {
    const app = await launchTracking({ '/rides/trains/123': buildRideStatus(4) });
    app.startPlan([RIDE]);

    await advanceTo('08:15');

    expect(listDelivered()).toEqual([
      '08:05 Local 123 leaves in 5 min',
      '08:14 Get off in 2 stops',
    ]);
  });

  test('a bus estimate moves the boarding alert', async () => {
    const estimate = buildEstimate({ stopId: 'TRA:0', direction: 1, etaSec: 540 });
    const app = await launchTracking({
      '/bus/routes/TRA%3A6/estimates': buildEstimates([estimate]),
    });
    app.startPlan([{ ...RIDE, mode: 'bus' }]);

    await advanceTo('08:05');

    expect(listDelivered()).toEqual(['08:04 Local 123 leaves in 5 min']);
  });

  test('when the estimate jumps from 6 min to 30 s, the alert fires once, at once', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);
    await reachStop(1, '08:08');

    emitFix(getStopPosition(3.75));
    await jest.advanceTimersByTimeAsync(20_000);

    expect(listDelivered().slice(1)).toEqual(['08:08 Get off at the next stop']);
  });

  test('a rider who is still at the boarding stop is not told to get off', async () => {
    const app = await launchTracking();
    app.startPlan([buildLineLeg(['08:01', '08:03'])]);

    for (let step = 0; step < 30; step++) {
      emitFix(getStopPosition(0));
      await jest.advanceTimersByTimeAsync(10_000);
    }

    expect(listDelivered()).toEqual(['08:00 Local 123 leaves in 1 min']);
  });

  test('a fix on the line before departure does not count as riding', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    emitFix(getStopPosition(3));

    expect(listDelivered()).toEqual([]);
  });

  test('a stop alert and a transfer alert that coincide are one notification', async () => {
    const app = await launchTracking();
    app.startPlan([buildLineLeg(['08:06', '08:11', '08:12', '08:13', '08:14']), CONNECTION]);

    await advanceTo('08:13');

    expect(listDelivered().slice(1)).toEqual(['08:11 Get off in 3 stops']);
    expect(useFakeSystem.getState().delivered[1]?.body).toContain(
      'Get ready to change to Local 456',
    );
  });

  test('they are spoken in the language of the app when the voice is on', async () => {
    const app = await launchTracking();
    useVoice.setState({ isEnabled: true });
    useSettings.setState({ language: 'zh-Hant' });
    app.startPlan([RIDE]);

    await advanceTo('08:11');

    expect(useFakeSystem.getState().spokenTexts.at(-1)).toBe('再 2 站下車\n約 4 分鐘後抵達第4站');
  });

  test('ending the trip cancels them', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    endTrip(app.services);
    await advanceTo('08:15');

    expect(listDelivered()).toEqual([]);
  });
});

describe('transfers', () => {
  test('a missed one alerts once, with a link that replans from the next stop', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE, CONNECTION]);

    await reachStop(0.5, '08:06');
    app.api.routes['/rides/trains/123'] = buildRideStatus(7);
    await advanceTo('08:12');

    const missed = useFakeSystem.getState().delivered.filter(({ title }) => title.includes('miss'));
    expect(missed.map(({ path }) => path)).toEqual([
      'plan?origin=TRA%3A0&destination=TRA%3A5&departAt=2027-03-08T08%3A07%3A01%2B08%3A00',
    ]);
  });

  test('a cancelled connection alerts', async () => {
    const app = await launchTracking({ '/rides/trains/456': buildRideStatus(null, true) });
    app.startPlan([RIDE, CONNECTION]);

    await jest.advanceTimersByTimeAsync(2000);

    expect(listDelivered()).toEqual(['08:00 Local 456 is cancelled']);
  });
});

describe('recording', () => {
  test('arriving stops location and saves the record', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    await reachStop(4, '08:15');

    expect(isPositionStreamActive()).toBe(false);
    expect(await loadSummaries()).toMatchObject([{ delayMin: 1, distancesM: { tra: 4000 } }]);
  });

  test('a last walk ends the trip near the destination', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE, buildLineLeg(['08:14', '08:28'], { firstStop: 4, mode: 'walk' })]);
    await reachStop(4, '08:14');
    expect(isPositionStreamActive()).toBe(true);

    await reachStop(4.97, '08:20');

    expect(isPositionStreamActive()).toBe(false);
  });

  test('an arrival that no fix saw has no punctuality', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);

    await advanceTo('08:17');

    expect(await loadSummaries()).toMatchObject([{ delayMin: null }]);
  });

  test('a trip that is ended early counts only the distance covered', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);
    await reachStop(1, '08:08');

    endTrip(app.services);

    expect((await loadOnlyRecord()).distancesM).toEqual({ tra: 1000 });
  });

  test('a killed app resumes the trip with its points', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);
    await reachStop(1, '08:08');
    const { points } = useTripPoints.getState();

    await app.relaunch();
    await reachStop(4, '08:14');

    expect((await loadOnlyRecord()).points.slice(0, points.length)).toEqual(points);
    expect(points.at(-1)).toMatchObject({ lat: 25.00899, estimated: false });
  });

  test('a trip that ended while the app was dead is saved with its arrival time', async () => {
    const app = await launchTracking();
    app.startPlan([RIDE]);
    app.kill();
    await advanceTo('11:00');

    await app.relaunch();
    await jest.advanceTimersByTimeAsync(1000);

    expect(useActiveTrip.getState().trip).toBeNull();
    expect((await loadOnlyRecord()).endedAt).toBe('2027-03-08T08:14:00+08:00');
  });

  test.each([
    [30, []],
    [31, [25.01012, 25.01124]],
  ])('after %i s of poor accuracy the estimated points are at %j', async (seconds, expected) => {
    const app = await launchTracking();
    app.startPlan([RIDE]);
    await reachStop(1, '08:08');
    const pointCount = useTripPoints.getState().points.length;

    await jest.advanceTimersByTimeAsync(seconds * 1000);
    emitFix({ lat: 25.2, lon: 121.6, accuracyM: 101 });

    expect(useTripPoints.getState().points.slice(pointCount)).toMatchObject(
      expected.map((lat) => ({ lat, lon: 121.5, estimated: true })),
    );
  });

  test('a bus leg has no estimated points', async () => {
    const app = await launchTracking();
    app.startPlan([{ ...RIDE, mode: 'bus' }]);

    await advanceTo('08:10');

    expect(useTripPoints.getState().points).toEqual([]);
  });
});

describe('requests during 20 minutes with two live rides', () => {
  async function recordTraffic() {
    const app = await launchTracking({
      '/rides/trains/123': buildRideStatus(0),
      '/rides/trains/456': buildRideStatus(0),
    });
    const fetchSpy = jest.spyOn(app.services, 'fetch');
    app.startPlan([
      buildLineLeg(['08:10', '08:20', '08:30', '08:40', '08:50']),
      buildLineLeg(['09:00', '09:10'], { firstStop: 4, trainNo: '456' }),
    ]);
    for (let minute = 0; minute < 20; minute++) {
      emitFix(getStopPosition(Math.max(0, (minute - 10) / 10)));
      await jest.advanceTimersByTimeAsync(60_000);
    }
    expect(useTripPoints.getState().points.length).toBeGreaterThan(5);
    endTrip(app.services);
    await loadOnlyRecord();
    return fetchSpy;
  }

  test('no recorded point leaves the device', async () => {
    const { calls } = (await recordTraffic()).mock;

    const query = 'operator=TRA&serviceDate=2027-03-08&stopIndex=1';
    expect(new Set(calls.map(([{ method, url }]) => `${method} ${url}`))).toEqual(
      new Set([123, 456].map((trainNo) => `GET http://127.0.0.1/rides/trains/${trainNo}?${query}`)),
    );
  });

  test('they transfer under 50 kB', async () => {
    const headerBytes = 800;
    const bodyBytes = JSON.stringify(buildRideStatus(0)).length;

    const { calls } = (await recordTraffic()).mock;

    const totalBytes = calls.reduce(
      (sum, [{ url }]) => sum + url.length + headerBytes + bodyBytes,
      0,
    );
    expect(totalBytes).toBeLessThan(50_000);
  });
});
