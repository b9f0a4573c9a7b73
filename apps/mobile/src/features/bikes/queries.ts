import { readData, type ApiClient, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import type { Position } from '../../services/location';
import { roundPosition } from '../location/roundPosition';

/** A station's counts, for its page, its card on Home and widgets. */
export function loadBikeStation(api: ApiClient, id: string): Promise<Schemas['BikeStationDetail']> {
  return readData(api.GET('/bikes/stations/{id}', { params: { path: { id } } }));
}

export function useBikeStationQuery(stationId: string): ApiQuery<Schemas['BikeStationDetail']> {
  return useApiQuery({
    key: ['bikeStation', stationId],
    load: (api) => loadBikeStation(api, stationId),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}

export function useNearbyBikesQuery(position: Position): ApiQuery<Schemas['NearbyBikeStations']> {
  const query = roundPosition(position, 'street');
  return useApiQuery({
    key: ['nearbyBikes', query],
    load: (api) => readData(api.GET('/bikes/nearby', { params: { query } })),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    keepsPreviousData: true,
  });
}
