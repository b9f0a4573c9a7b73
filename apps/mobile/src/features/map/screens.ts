import { defineScreen } from '../../navigation/screens';
import { StationListScreen } from './StationListScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Map: undefined;
    MetroMap: { operator?: string } | undefined;
    TrainMap: { operator: string; trainNo: string; serviceDate: string };
    BusRouteMap: { routeId: string; direction?: number | string; patternId?: string };
  }
}

export const mapScreens = [defineScreen('Map', StationListScreen, { path: 'map' })];
