import * as Linking from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationService, PermissionStatus } from '../services/location';

const MAX_CACHED_FIX_AGE_MS = 30_000;
const MAX_CACHED_FIX_ERROR_M = 100;

function toPermissionStatus({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

export const nativeLocation: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_CACHED_FIX_AGE_MS,
        requiredAccuracy: MAX_CACHED_FIX_ERROR_M,
      })) ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
