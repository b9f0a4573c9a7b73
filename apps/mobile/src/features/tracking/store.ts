/** Three stores, because each is rewritten whole and they change at very different rates. */
import { createPersistedStore } from '../../storage/persistedStore';
import type { HistoryPoint } from '../history/record';
import type { Progress } from './progress';
import type { Trip } from './trip';

export const useActiveTrip = createPersistedStore<{ trip: Trip | null }>({
  name: 'trip',
  version: 1,
  initialState: { trip: null },
});

export const useTripProgress = createPersistedStore<{ progress: Progress | null }>({
  name: 'tripProgress',
  version: 1,
  initialState: { progress: null },
});

export const useTripPoints = createPersistedStore<{ points: HistoryPoint[] }>({
  name: 'tripPoints',
  version: 1,
  initialState: { points: [] },
});

export interface TripState {
  trip: Trip;
  progress: Progress;
}

export function getTripState(): TripState | null {
  const { trip } = useActiveTrip.getState();
  const { progress } = useTripProgress.getState();
  return trip && progress && { trip, progress };
}

export function useTripState(): TripState | null {
  const { trip } = useActiveTrip();
  const { progress } = useTripProgress();
  return trip && progress && { trip, progress };
}
