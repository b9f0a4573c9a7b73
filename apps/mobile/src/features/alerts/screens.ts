import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Alerts: undefined;
  }
}

export const alertsScreens: ScreenDefinition[] = [];
