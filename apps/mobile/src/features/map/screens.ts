import { defineScreen } from '../../navigation/screens';
import { BusRouteMapScreen } from './BusRouteMapScreen';
import { MapScreen } from './MapScreen';
import { MetroMapScreen } from './MetroMapScreen';
import { StationListScreen } from './StationListScreen';
import { TrainMapScreen } from './TrainMapScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Map: undefined;
    StationList: undefined;
    MetroMap: { operator?: string } | undefined;
    TrainMap: { operator: string; trainNo: string; serviceDate: string };
    BusRouteMap: { routeId: string; direction?: number | string; patternId?: string };
  }
}

export const mapScreens = [
  defineScreen('Map', MapScreen, { path: 'map' }),
  defineScreen('StationList', StationListScreen, { path: 'stations' }),
  defineScreen('MetroMap', MetroMapScreen, { path: 'metro-map' }),
  defineScreen('TrainMap', TrainMapScreen, { path: 'trains/:operator/:trainNo/map' }),
  defineScreen('BusRouteMap', BusRouteMapScreen, { path: 'bus/routes/:routeId/map' }),
];
