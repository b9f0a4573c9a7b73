import { readData, type Schemas } from '../../api/client';
import { useApiQuery, type ApiQuery } from '../../api/useApiQuery';

const NETWORK_STALE_TIME_MS = 3600_000;

export function useNetworkQuery(): ApiQuery<Schemas['Network']> {
  return useApiQuery({
    key: ['network'],
    load: (api) => readData(api.GET('/network')),
    staleTimeMs: NETWORK_STALE_TIME_MS,
    isPersisted: true,
  });
}

/** Undefined while the network loads, and for an unknown `stopId`. */
export function useStation(stopId: string | undefined): Schemas['Station'] | undefined {
  return useNetworkQuery().data?.stations.find((station) => station.stopId === stopId);
}
