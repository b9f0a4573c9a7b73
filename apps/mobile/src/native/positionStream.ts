import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import type { NotificationText, PositionFix, PositionStream } from '../services/tracking';
import { createCallQueue } from './callQueue';

const TASK_NAME = 'daohang.positionStream';
const FIX_INTERVAL_MS = 2000;
// After a background launch, the controllers subscribe only once the stores have loaded.
const SUBSCRIBER_TIMEOUT_MS = 15_000;
const KMH_PER_METRE_PER_SECOND = 3.6;

/** iOS reports an unknown value as a negative one. */
function toKnownValue(value: number | null, factor = 1): number | null {
  return value === null || value < 0 ? null : value * factor;
}

function toFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    accuracyM: toKnownValue(coords.accuracy),
    speedKmh: toKnownValue(coords.speed, KMH_PER_METRE_PER_SECOND),
    headingDeg: toKnownValue(coords.heading),
  };
}

function startUpdates({ title, body }: NotificationText): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.OtherNavigation,
    timeInterval: FIX_INTERVAL_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Call it while the entry module loads: the system looks the task up on a background launch. */
export function createNativePositionStream(): PositionStream {
  const notices = new Map<(fix: PositionFix) => void, NotificationText>();
  const enqueue = createCallQueue('positionStream');
  const createdAtMs = Date.now();
  const syncUpdates = (): void =>
    enqueue(() => {
      const notice = [...notices.values()].at(-1);
      return notice ? startUpdates(notice) : stopUpdates();
    });

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      for (const location of data?.locations ?? []) {
        [...notices.keys()].forEach((listener) => listener(toFix(location)));
      }
      if (notices.size === 0 && Date.now() - createdAtMs > SUBSCRIBER_TIMEOUT_MS) syncUpdates();
    },
  );
  // Android refuses to start a foreground service from the background, so this retries.
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && notices.size > 0) syncUpdates();
  });

  return {
    subscribe(notice, listener) {
      notices.set(listener, notice);
      syncUpdates();
      return () => {
        notices.delete(listener);
        syncUpdates();
      };
    },
  };
}
