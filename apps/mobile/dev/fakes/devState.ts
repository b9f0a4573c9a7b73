import type { PermissionStatus, Position } from '../../src/services/location';
import { createPersistedStore } from '../../src/storage/persistedStore';

export const POSITIONS = {
  Taipei: { lat: 25.0466, lon: 121.5175 },
  Taichung: { lat: 24.1375, lon: 120.6855 },
  Kaohsiung: { lat: 22.6385, lon: 120.3025 },
  Yushan: { lat: 23.47, lon: 120.957 },
} satisfies Record<string, Position>;

export interface DevState {
  isConnected: boolean;
  locationPermission: PermissionStatus;
  position: Position;
}

export const INITIAL_DEV_STATE: DevState = {
  isConnected: true,
  locationPermission: 'undetermined',
  position: POSITIONS.Taipei,
};

/** The simulated device. The dev menu and tests change it; the fake services read it. */
export const useDevState = createPersistedStore({
  name: 'dev',
  version: 1,
  initialState: INITIAL_DEV_STATE,
});
