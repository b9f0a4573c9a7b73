import { defineScreen } from '../../navigation/screens';
import { AlertsScreen } from './AlertsScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Alerts: undefined;
  }
}

export const alertsScreens = [defineScreen('Alerts', AlertsScreen, { path: 'alerts' })];
