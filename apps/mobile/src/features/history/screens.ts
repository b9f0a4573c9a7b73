import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    History: undefined;
  }
}

export const historyScreens: ScreenDefinition[] = [];
