import { defineScreen } from '../../navigation/screens';
import { TrackingScreen } from './TrackingScreen';
import { TrackingSettingsScreen } from './TrackingSettingsScreen';
import { TRACKING_PATH } from './tripText';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Tracking: undefined;
    TrackingSettings: undefined;
  }
}

export const trackingScreens = [
  defineScreen('Tracking', TrackingScreen, { path: TRACKING_PATH, hidesTabBar: true }),
  defineScreen('TrackingSettings', TrackingSettingsScreen, { path: 'settings/alerts' }),
];
