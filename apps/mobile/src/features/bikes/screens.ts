import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    BikeBoard: undefined;
    BikeStation: { stationId: string };
  }
}

export const bikesScreens: ScreenDefinition[] = [];
