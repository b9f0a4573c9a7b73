import { defineScreen } from '../../navigation/screens';
import { HeatmapScreen } from './HeatmapScreen';
import { HistoryScreen } from './HistoryScreen';
import { RecordScreen } from './RecordScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    History: undefined;
    HistoryHeatmap: { period?: string } | undefined;
    HistoryRecord: { recordId: string };
  }
}

export const historyScreens = [
  defineScreen('History', HistoryScreen, { path: 'history' }),
  defineScreen('HistoryHeatmap', HeatmapScreen, { path: 'history/heatmap' }),
  defineScreen('HistoryRecord', RecordScreen, { path: 'history/records/:recordId' }),
];
