import { defineScreen } from '../../navigation/screens';
import { HomeScreen } from './HomeScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Home: undefined;
  }
}

export const homeScreens = [defineScreen('Home', HomeScreen, { path: '' })];
