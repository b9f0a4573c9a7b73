/** Trips on a line that runs due north, with a stop every kilometre. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { deliverDueNotifications, useFakeSystem } from '../dev/fakes/trackingServices';
import type { Schemas } from '../src/api/client';
import { useAlertBanner } from '../src/features/tracking/alertDelivery';
import { buildPlanTrip } from '../src/features/tracking/buildTrip';
import { startTracking } from '../src/features/tracking/startTracking';
import { startTrip } from '../src/features/tracking/tripActions';
import { createClock } from '../src/services/clock';
import { hydrateStores, resetStores } from '../src/storage/persistedStore';
import { formatClockTime } from '../src/time/time';
import { toTime } from './builders';
import { createFakeApi, type ApiRoutes } from './fakeApi';
import { buildLeg, buildPlan } from './planBuilders';

export const DEGREES_PER_METRE = 1 / 111_195;

export const toEpochMs = (clockTime: string) => Date.parse(toTime(clockTime));

/** The position of the stop with this number, which may be fractional. */
export const getStopPosition = (stopNumber: number) => ({
  lat: 25 + stopNumber * 1000 * DEGREES_PER_METRE,
  lon: 121.5,
});

/** A ride that calls at consecutive stops at `times`, each `HH:mm` or Unix milliseconds. */
export function buildLineLeg(
  times: (string | number)[],
  { firstStop = 0, trainNo = '123', mode = 'tra' as Schemas['Leg']['mode'] } = {},
): Schemas['Leg'] {
  const stops = times.map((time, index) => {
    const isoTime = typeof time === 'string' ? toTime(time) : new Date(time).toISOString();
    const stopNumber = firstStop + index;
    return {
      stopId: `TRA:${stopNumber}`,
      nameZh: `第${stopNumber}站`,
      nameEn: `Stop ${stopNumber}`,
      ...getStopPosition(stopNumber),
      arriveAt: isoTime,
      departAt: isoTime,
    };
  });
  const leg = buildLeg('08:00', '08:00');
  return {
    ...leg,
    mode,
    stops,
    fromId: stops[0]!.stopId,
    toId: stops.at(-1)!.stopId,
    departAt: stops[0]!.departAt,
    arriveAt: stops.at(-1)!.arriveAt,
    distanceM: (stops.length - 1) * 1000,
    geometry: stops.map(({ lon, lat }) => [lon, lat]),
    ride: mode === 'walk' ? null : { ...leg.ride!, trainNo },
  };
}

export function buildRideStatus(delayMin: number | null, isCancelled = false) {
  const updatedAt = new Date().toISOString();
  return { liveStatus: 'live', updatedAt, delayMin, isCancelled, platform: null };
}

/** What the system has shown so far, as "HH:mm title". */
export function listDelivered() {
  deliverDueNotifications();
  return useFakeSystem
    .getState()
    .delivered.map(({ atMs, title }) => `${formatClockTime(atMs)} ${title}`);
}

export const advanceTo = (clockTime: string) =>
  jest.advanceTimersByTimeAsync(toEpochMs(clockTime) - Date.now());

let stopTracking: (() => void) | undefined;

afterEach(() => {
  stopTracking?.();
  useAlertBanner.setState({ alert: null });
});

/** Runs the tracking controller with no screen, on a fresh install at 08:00. */
export async function launchTracking(routes: ApiRoutes = {}) {
  stopTracking?.();
  jest.setSystemTime(toEpochMs('08:00'));
  resetStores();
  await AsyncStorage.clear();
  useFakeSystem.setState({ notificationPermission: 'granted' });
  const api = createFakeApi(routes);
  const services = {
    ...createFakeServices('http://127.0.0.1', api.fetch),
    clock: createClock(() => Date.now()),
  };
  stopTracking = startTracking(services);
  return {
    api,
    services,
    startPlan: (legs: Schemas['Leg'][]) =>
      startTrip(services, buildPlanTrip(buildPlan(legs), Date.now())),
    kill: () => stopTracking?.(),
    /** Forgets everything that is not in storage, and starts again. */
    async relaunch() {
      stopTracking?.();
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      resetStores();
      await AsyncStorage.multiSet(entries as [string, string][]);
      await hydrateStores();
      stopTracking = startTracking(services);
    },
  };
}
