import { defineScreen } from '../../navigation/screens';
import type { TrainKey } from './queries';
import { RailBoardScreen } from './RailBoardScreen';
import { TrainDetailScreen } from './TrainDetailScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    RailBoard: { stopId: string; direction?: string; destinationId?: string; startTime?: string };
    /** `stopIndex` is the rider's stop, which the screen counts down to and books from. */
    TrainDetail: TrainKey & { stopIndex?: number | string; destinationId?: string };
  }
}

export const railScreens = [
  defineScreen('RailBoard', RailBoardScreen, { path: 'stations/:stopId' }),
  defineScreen('TrainDetail', TrainDetailScreen, {
    path: 'trains/:operator/:trainNo',
    hidesTabBar: true,
  }),
];
