import { defineScreen } from '../../navigation/screens';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Search: undefined;
  }
}

export const searchScreens = [
  defineScreen('Search', SearchScreen, { path: 'search', hidesTabBar: true }),
];
