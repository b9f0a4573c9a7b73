import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Premium: undefined;
  }
}

export const premiumScreens: ScreenDefinition[] = [];
