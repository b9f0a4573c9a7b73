/** Simulated rides with GPS noise, gaps, delays and restarts, judged against the true times. */
import fc from 'fast-check';

import {
  emitFix,
  isPositionStreamActive,
  useFakeSystem,
} from '../../../dev/fakes/trackingServices';
import {
  buildLineLeg,
  buildRideStatus,
  DEGREES_PER_METRE,
  getStopPosition,
  launchTracking,
  listDelivered,
  toEpochMs,
} from '../../../test/trackingBuilders';
import { MINUTE_MS } from '../../time/time';
import { loadSummaries } from '../history/storage';

const STEP_MS = 10_000;
const MAX_LATENESS_MS = 30_000;
const TRANSFER_MS = 8 * MINUTE_MS;

const stepRanges = (maxLength: number) =>
  fc.array(fc.tuple(fc.nat(120), fc.integer({ min: 1, max: 40 })), { maxLength });

const rideArbitrary = fc.record({
  legRunsSec: fc.array(
    fc.array(fc.integer({ min: 60, max: 200 }), { minLength: 1, maxLength: 5 }),
    {
      minLength: 1,
      maxLength: 2,
    },
  ),
  // The feed reports the first; only the rider's fixes show the second.
  reportedDelayMin: fc.nat(3),
  holdSec: fc.nat(150),
  noisesM: fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 17, maxLength: 17 }),
  poorFixRanges: stepRanges(1),
  silentRanges: stepRanges(2),
  deadRanges: stepRanges(2),
});

type Ride = typeof rideArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildLegTimes({ legRunsSec, reportedDelayMin, holdSec }: Ride) {
  let [atMs, firstStop] = [toEpochMs('08:02') - TRANSFER_MS, 0];
  return legRunsSec.map((runsSec, legIndex) => {
    const plannedMs = [(atMs += TRANSFER_MS), ...runsSec.map((runSec) => (atMs += runSec * 1000))];
    const getDelayMs = (stopIndex: number) =>
      legIndex === 0 ? reportedDelayMin * MINUTE_MS + (stopIndex > 1 ? holdSec * 1000 : 0) : 0;
    const leg = {
      plannedMs,
      actualMs: plannedMs.map((ms, index) => ms + getDelayMs(index)),
      firstStop,
    };
    firstStop += runsSec.length;
    return leg;
  });
}

type Legs = ReturnType<typeof buildLegTimes>;

function getTrueStopNumber(legs: Legs, nowMs: number) {
  // A held train stands at its stop, then runs at its scheduled speed.
  const timesMs = legs.flatMap(({ actualMs, plannedMs }) =>
    actualMs
      .slice(1)
      .map((endMs, index) => [endMs - (plannedMs[index + 1]! - plannedMs[index]!), endMs] as const),
  );
  return timesMs.reduce(
    (sum, [startMs, endMs]) =>
      sum + Math.min(1, Math.max(0, (nowMs - startMs) / (endMs - startMs))),
    0,
  );
}

/** The specification's rules on the true times: by alert ID, the time at which each is due. */
function getDeadlines(legs: Legs) {
  const deadlines: Record<string, number> = {};
  for (const [legIndex, { actualMs, plannedMs }] of legs.entries()) {
    const [departMs, arriveMs] = [actualMs[0]!, actualMs.at(-1)!];
    const leadMs = Math.max(departMs, arriveMs - 3 * MINUTE_MS);
    const alertStopIndex = Math.max(0, actualMs.length - 3);
    deadlines[`${legIndex}:boarding`] = Math.max(toEpochMs('08:00'), departMs - 5 * MINUTE_MS);
    deadlines[`${legIndex}:stop`] = Math.min(actualMs[alertStopIndex]!, leadMs);
    if (plannedMs.at(-1)! - plannedMs[alertStopIndex]! > 5 * MINUTE_MS) {
      deadlines[`${legIndex}:reminder`] = leadMs;
    }
    if (legIndex < legs.length - 1) deadlines[`${legIndex + 1}:transfer`] = leadMs;
    else deadlines[`${legIndex}:arrival`] = arriveMs;
  }
  return deadlines;
}

async function playRide(ride: Ride, legs: Legs) {
  const app = await launchTracking({ '/rides/trains/0': buildRideStatus(ride.reportedDelayMin) });
  app.startPlan(
    legs.map(({ plannedMs, firstStop }, index) =>
      buildLineLeg(plannedMs, { firstStop, trainNo: `${index}` }),
    ),
  );
  const endMs = legs.at(-1)!.actualMs.at(-1)! + 3 * MINUTE_MS;
  let isDead = false;
  // Only fixes wake the controller, as on Android with the screen off.
  for (let step = 0; Date.now() < endMs; step++) {
    const isIn = (ranges: Ride['deadRanges']) =>
      ranges.some(([start, length]) => step >= start && step < start + length);
    if (isIn(ride.deadRanges)) app.kill();
    else if (isDead) await app.relaunch();
    isDead = isIn(ride.deadRanges);

    const isPoor = isIn(ride.poorFixRanges);
    const getNoise = (index: number) =>
      ride.noisesM[index % 17]! * DEGREES_PER_METRE * (isPoor ? 10 : 1);
    const stopNumber = getTrueStopNumber(legs, Date.now());
    const { lat, lon } = getStopPosition(stopNumber);
    const speedKmh = (stopNumber - getTrueStopNumber(legs, Date.now() - 1000)) * 3600;
    if (!isIn(ride.silentRanges)) {
      emitFix({
        lat: lat + getNoise(step),
        lon: lon + getNoise(step * 3),
        accuracyM: isPoor ? 600 : 60,
        speedKmh,
      });
    }
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(Date.now() + STEP_MS);
  }
  await app.relaunch();
  await jest.advanceTimersByTimeAsync(1000);
}

test('200 rides have no missed, repeated or late alert', async () => {
  const property = fc.asyncProperty(rideArbitrary, async (ride) => {
    const legs = buildLegTimes(ride);
    const deadlines = getDeadlines(legs);

    await playRide(ride, legs);

    listDelivered();
    const alerts = useFakeSystem.getState().delivered.flatMap((notification) => {
      const { alertIds, atMs } = notification as typeof notification & { alertIds: string[] };
      return alertIds.map((id) => ({ id: id.slice(id.indexOf(':') + 1), atMs }));
    });
    expect(alerts.map(({ id }) => id).sort()).toEqual(Object.keys(deadlines).sort());
    expect(alerts.filter(({ id, atMs }) => atMs - deadlines[id]! > MAX_LATENESS_MS)).toEqual([]);
    expect(isPositionStreamActive()).toBe(false);
    expect(await loadSummaries()).toHaveLength(1);
    jest.clearAllMocks();
  });

  await fc.assert(property, { seed: 7, numRuns: 200, endOnFailure: true, unbiased: true });
}, 300_000);
