import { defineScreen } from '../../navigation/screens';
import { BikeBoardScreen } from './BikeBoardScreen';
import { BikeStationScreen } from './BikeStationScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    BikeBoard: undefined;
    BikeStation: { stationId: string };
  }
}

export const bikesScreens = [
  defineScreen('BikeBoard', BikeBoardScreen, { path: 'bikes' }),
  defineScreen('BikeStation', BikeStationScreen, { path: 'bikes/:stationId' }),
];
