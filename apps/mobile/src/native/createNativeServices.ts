import Constants from 'expo-constants';

import { createClock } from '../services/clock';
import type { Services } from '../services/services';
import { createNativeBookingServices } from './bookingServices';
import { createNativeMapServices } from './mapServices';
import { createNativeTrackingServices } from './trackingServices';
import { createNativeFreewayServices } from './freewayServices';
import { createNativePremiumServices } from './premiumServices';
import { createNativeSystemServices } from './systemServices';
import { createNativeConnectivity } from './connectivity';
import { nativeHaptics } from './haptics';
import { shareText } from './share';
import { nativeLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';

export function createNativeServices(): Services {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing from the app config');
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    clock: createClock(() => Date.now()),
    connectivity: createNativeConnectivity(),
    location: nativeLocation,
    haptics: nativeHaptics,
    shareText,
    DatePicker: NativeDatePicker,
    ...createNativeBookingServices(),
    ...createNativeMapServices(),
    ...createNativeTrackingServices(),
    ...createNativeFreewayServices(),
    ...createNativePremiumServices(),
    ...createNativeSystemServices(),
  };
}
