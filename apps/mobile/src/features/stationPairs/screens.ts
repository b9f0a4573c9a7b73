import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    StationPairs: { origin?: string; destination?: string; date?: string } | undefined;
  }
}

export const stationPairsScreens: ScreenDefinition[] = [];
