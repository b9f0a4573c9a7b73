import { defineScreen } from '../../navigation/screens';
import type { EndpointField } from '../planner/EndpointCard';
import { PairStationScreen } from './PairStationScreen';
import { StationPairsScreen } from './StationPairsScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    StationPairs: { origin?: string; destination?: string; date?: string } | undefined;
    PairStation: { field: EndpointField };
  }
}

export const stationPairsScreens = [
  defineScreen('StationPairs', StationPairsScreen, { path: 'station-pairs' }),
  defineScreen('PairStation', PairStationScreen, { hidesTabBar: true }),
];
