import { defineScreen } from '../../navigation/screens';
import { StationListScreen } from './StationListScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Map: undefined;
  }
}

export const mapScreens = [defineScreen('Map', StationListScreen, { path: 'map' })];
