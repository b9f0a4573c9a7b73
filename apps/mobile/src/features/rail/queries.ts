import { ApiError, readData, type Schemas } from '../../api/client';
import {
  LIVE_REFRESH_INTERVAL_MS,
  useApiQuery,
  type ApiQuery,
  type ApiQueryOptions,
} from '../../api/useApiQuery';
import { parseStopId } from '../stations/stopId';

const BOARD_PATHS = new Map([
  ['TRA', '/boards/tra/{stationId}'],
  ['THSR', '/boards/thsr/{stationId}'],
  ['AFR', '/boards/afr/{stationId}'],
] as const);

export interface TrainKey {
  operator: Schemas['Operator'];
  trainNo: string;
  serviceDate?: string;
}

export type RailwayBoardData = Schemas['RailBoard'] | Schemas['ThsrBoard'];

export function getRailwayBoardOptions(
  stopId: string,
  startTime?: string,
): ApiQueryOptions<RailwayBoardData> {
  const { operator, stationId } = parseStopId(stopId);
  return {
    key: ['railBoard', stopId, startTime ?? null],
    async load(api) {
      const path = BOARD_PATHS.get(operator as 'TRA');
      if (!path) throw new ApiError(404, 'notFound', `stopId=${stopId} has no rail board`);
      return readData(api.GET(path, { params: { path: { stationId }, query: { startTime } } }));
    },
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: startTime === undefined,
  };
}

export function useTrainQuery({
  operator,
  trainNo,
  serviceDate,
}: TrainKey): ApiQuery<Schemas['TrainDetail']> {
  return useApiQuery({
    key: ['train', operator, trainNo, serviceDate ?? null],
    load: (api) =>
      readData(
        api.GET('/trains/{trainNo}', {
          params: { path: { trainNo }, query: { operator, serviceDate } },
        }),
      ),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}
