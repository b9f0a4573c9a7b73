import { defineScreen } from '../../navigation/screens';
import { NearbyScreen } from '../nearby/NearbyScreen';
import { HomeScreen } from './HomeScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Home: undefined;
    Nearby: undefined;
  }
}

export const homeScreens = [
  defineScreen('Home', HomeScreen, { path: '' }),
  defineScreen('Nearby', NearbyScreen, { path: 'nearby' }),
];
