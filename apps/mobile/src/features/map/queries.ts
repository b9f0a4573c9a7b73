import { readData, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import type { MapBounds } from '../../services/map';

const STATIC_STALE_TIME_MS = 3600_000;
const BIKE_REFRESH_INTERVAL_MS = 60_000;
/** Bounds are widened to this grid, so that a short pan needs no request. */
const GRID_CELLS_PER_DEGREE = 200;

function formatBounds({ west, south, east, north }: MapBounds): string {
  const cells = [
    ...[west, south].map((degrees) => Math.floor(degrees * GRID_CELLS_PER_DEGREE)),
    ...[east, north].map((degrees) => Math.ceil(degrees * GRID_CELLS_PER_DEGREE)),
  ];
  return cells.map((cell) => cell / GRID_CELLS_PER_DEGREE).join();
}

export function useTrainPositionsQuery(isEnabled = true): ApiQuery<Schemas['TrainPositions']> {
  return useApiQuery({
    key: ['trainPositions'],
    load: (api) => readData(api.GET('/train-positions')),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isEnabled,
  });
}

export function useTrainGeometryQuery({
  operator,
  trainNo,
  serviceDate,
}: Schemas['TrainDetail']): ApiQuery<Schemas['TrainGeometry']> {
  return useApiQuery({
    key: ['trainGeometry', operator, trainNo, serviceDate],
    load: (api) =>
      readData(
        api.GET('/trains/{trainNo}/geometry', {
          params: { path: { trainNo }, query: { operator, serviceDate } },
        }),
      ),
    staleTimeMs: STATIC_STALE_TIME_MS,
  });
}

export function useBusStopLayerQuery(
  viewBounds: MapBounds | undefined,
): ApiQuery<Schemas['BusStopMarkers']> {
  const bounds = viewBounds ? formatBounds(viewBounds) : '';
  return useApiQuery({
    key: ['busStopLayer', bounds],
    load: (api) => readData(api.GET('/bus/stops', { params: { query: { bounds } } })),
    staleTimeMs: STATIC_STALE_TIME_MS,
    isEnabled: viewBounds !== undefined,
    keepsPreviousData: true,
  });
}

export function useBikeLayerQuery(
  viewBounds: MapBounds | undefined,
): ApiQuery<Schemas['BikeStationLayer']> {
  const bounds = viewBounds ? formatBounds(viewBounds) : '';
  return useApiQuery({
    key: ['bikeLayer', bounds],
    load: (api) => readData(api.GET('/bikes/stations', { params: { query: { bounds } } })),
    refreshIntervalMs: BIKE_REFRESH_INTERVAL_MS,
    isEnabled: viewBounds !== undefined,
    keepsPreviousData: true,
  });
}
