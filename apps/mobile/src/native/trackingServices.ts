import { Platform } from 'react-native';

import type { TrackingServices } from '../services/tracking';
import { createIosCountdown } from './liveActivity';
import { createAndroidCountdown, createNativeNotifications } from './notifications';
import { createNativePositionStream } from './positionStream';
import { createNativeSpeech } from './speech';

export function createNativeTrackingServices(): TrackingServices {
  return {
    positionStream: createNativePositionStream(),
    notifications: createNativeNotifications(),
    speech: createNativeSpeech(),
    liveCountdown: Platform.OS === 'ios' ? createIosCountdown() : createAndroidCountdown(),
  };
}
