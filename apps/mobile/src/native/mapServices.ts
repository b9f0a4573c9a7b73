import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapServices } from '../services/map';
import { GoogleMapView } from './GoogleMapView';

/** A build without a key does not contain Google Maps, and mounting its view would crash. */
export function createNativeMapServices(): MapServices {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return { TileMapView: hasKey ? GoogleMapView : null };
}
