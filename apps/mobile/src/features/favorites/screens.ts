import { defineScreen } from '../../navigation/screens';
import { FavoritesScreen } from './FavoritesScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Favorites: undefined;
  }
}

export const favoritesScreens = [defineScreen('Favorites', FavoritesScreen, { path: 'favorites' })];
