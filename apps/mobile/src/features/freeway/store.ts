import { create } from 'zustand';

import { createPersistedStore } from '../../storage/persistedStore';
import type { HistoryPoint } from '../history/record';
import { INITIAL_DRIVE_STATE, type DrivingData } from './driveState';
import type { RoadLevel } from './roadMatching';

export interface Drive {
  id: string;
  startedAt: string;
  points: HistoryPoint[];
  levelOverride: RoadLevel | null;
}

/** Persisted, so that a drive continues when the system restarts the app. */
export const useDrive = createPersistedStore<{ drive: Drive | null }>({
  name: 'drive',
  version: 1,
  initialState: { drive: null },
});

/** Changes with every fix, so it is kept only in memory. */
export const useDriveState = create(() => INITIAL_DRIVE_STATE);

/** Kept outside the query cache, which expires and which the controller cannot read. */
export const useDrivingData = createPersistedStore<DrivingData>({
  name: 'drivingData',
  version: 1,
  initialState: { cameras: [], network: null },
});

export const useRoadChoice = createPersistedStore<{ roadId?: string; direction?: string }>({
  name: 'roadChoice',
  version: 1,
  initialState: {},
});

export function updateDrive(change: Partial<Drive>): void {
  useDrive.setState(({ drive }) => ({ drive: drive && { ...drive, ...change } }));
}

/** Unlike the override, the driver's answer holds only until the next ramp. */
export function answerLevelQuestion(level: RoadLevel): void {
  useDriveState.setState(({ levelState }) => ({
    levelState: { ...levelState, level, isAmbiguous: false },
  }));
}
