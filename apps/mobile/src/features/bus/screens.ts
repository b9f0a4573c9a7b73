import { defineScreen } from '../../navigation/screens';
import { BusRouteScreen } from './BusRouteScreen';
import { BusStopScreen } from './BusStopScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    /** `stopId` is the stop to highlight. */
    BusRoute: { routeId: string; direction?: number | string; stopId?: string };
    BusStop: { stopId: string };
  }
}

export const busScreens = [
  defineScreen('BusRoute', BusRouteScreen, { path: 'bus/routes/:routeId' }),
  defineScreen('BusStop', BusStopScreen, { path: 'bus/stops/:stopId' }),
];
