import { readData, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, type ApiQueryOptions } from '../../api/useApiQuery';
import { parseStopId } from '../stations/stopId';

export function getMetroBoardOptions(stopId: string): ApiQueryOptions<Schemas['MetroBoard']> {
  const { operator, stationId } = parseStopId(stopId);
  // The server rejects an operator that it does not know.
  const path = { operator: operator as Schemas['Operator'], stationId };
  return {
    key: ['metroBoard', stopId],
    load: (api) => readData(api.GET('/boards/metro/{operator}/{stationId}', { params: { path } })),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: true,
  };
}
