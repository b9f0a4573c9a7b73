import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Freeway: undefined;
  }
}

export const freewayScreens: ScreenDefinition[] = [];
