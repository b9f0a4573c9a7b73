import type { ScreenDefinition } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    BusRoute: { routeId: string; direction?: number | string; stopId?: string };
    BusStop: { stopId: string };
  }
}

export const busScreens: ScreenDefinition[] = [];
