import { readData, type Schemas } from '../../api/client';
import { useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import { useDrivingData } from './store';

const REFRESH_INTERVAL_MS = 30_000;
const DRIVING_DATA_STALE_TIME_MS = 6 * 3600_000;

export function useSegmentsQuery(): ApiQuery<Schemas['FreewaySegmentList']> {
  return useApiQuery({
    key: ['freewaySegments'],
    load: (api) => readData(api.GET('/freeway/segments')),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}

export function useSegmentQuery(id: string): ApiQuery<Schemas['FreewaySegmentDetail']> {
  return useApiQuery({
    key: ['freewaySegment', id],
    load: (api) => readData(api.GET('/freeway/segments/{id}', { params: { path: { id } } })),
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
}

/** Downloads the cameras and road shapes into `useDrivingData`; its data is the camera count. */
export function useDrivingDataQuery(): ApiQuery<number> {
  return useApiQuery({
    key: ['drivingData'],
    async load(api) {
      const [{ cameras }, network] = await Promise.all([
        readData(api.GET('/freeway/speed-cameras')),
        readData(api.GET('/freeway/network')),
      ]);
      // A server that has not imported them yet must not erase the cached copies.
      useDrivingData.setState((cached) => ({
        cameras: cameras.length > 0 ? cameras : cached.cameras,
        network: network.shapes.length > 0 ? network : cached.network,
      }));
      return cameras.length;
    },
    staleTimeMs: DRIVING_DATA_STALE_TIME_MS,
  });
}
