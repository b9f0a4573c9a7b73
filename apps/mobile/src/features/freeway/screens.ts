import { defineScreen } from '../../navigation/screens';
import { FreewayScreen } from './FreewayScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Freeway: undefined;
  }
}

export const freewayScreens = [
  defineScreen('Freeway', FreewayScreen, { path: 'freeway', hidesTabBar: true }),
];
