import { defineScreen } from '../../navigation/screens';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    /** Without `mode`, a text search of everything. */
    Search: { mode?: 'keypad' | 'bikes' } | undefined;
  }
}

export const searchScreens = [
  defineScreen('Search', SearchScreen, { path: 'search', hidesTabBar: true }),
];
