import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Tracking: undefined;
  }
}

export const trackingScreens: ScreenDefinition[] = [];
