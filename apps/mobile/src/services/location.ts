/** `blocked` means that only the system's settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'blocked';

export interface Position {
  lat: number;
  lon: number;
}

export interface LocationService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects if the device has no fix. */
  getPosition: () => Promise<Position>;
  openSettings: () => Promise<void>;
}
