import { readData, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import type { Position } from '../../services/location';
import { roundPosition } from '../location/roundPosition';

export function useNearbyQuery(position: Position): ApiQuery<Schemas['NearbyDepartures']> {
  const query = roundPosition(position, 'street');
  return useApiQuery({
    key: ['nearbyDepartures', query],
    load: (api) => readData(api.GET('/nearby-departures', { params: { query } })),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    keepsPreviousData: true,
  });
}
