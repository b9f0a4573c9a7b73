import { readData, type ApiClient, type Schemas } from '../../api/client';
import { LIVE_REFRESH_INTERVAL_MS, useApiQuery, type ApiQuery } from '../../api/useApiQuery';

const ROUTE_STALE_TIME_MS = 3600_000;

export function loadBusRoute(api: ApiClient, id: string): Promise<Schemas['BusRoute']> {
  return readData(api.GET('/bus/routes/{id}', { params: { path: { id } } }));
}

export function loadBusEstimates(api: ApiClient, id: string): Promise<Schemas['BusEstimates']> {
  return readData(api.GET('/bus/routes/{id}/estimates', { params: { path: { id } } }));
}

export function loadBusStop(api: ApiClient, id: string): Promise<Schemas['BusStopBoard']> {
  return readData(api.GET('/bus/stops/{id}', { params: { path: { id } } }));
}

export function useBusRouteQuery(routeId: string): ApiQuery<Schemas['BusRoute']> {
  return useApiQuery({
    key: ['busRoute', routeId],
    load: (api) => loadBusRoute(api, routeId),
    staleTimeMs: ROUTE_STALE_TIME_MS,
    isPersisted: true,
  });
}

export function useBusEstimatesQuery(routeId: string): ApiQuery<Schemas['BusEstimates']> {
  return useApiQuery({
    key: ['busEstimates', routeId],
    load: (api) => loadBusEstimates(api, routeId),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}

export function useBusStopQuery(stopId: string): ApiQuery<Schemas['BusStopBoard']> {
  return useApiQuery({
    key: ['busStop', stopId],
    load: (api) => loadBusStop(api, stopId),
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPersisted: true,
  });
}

export function useBusTimetableQuery(id: string, date: string): ApiQuery<Schemas['BusTimetable']> {
  return useApiQuery({
    key: ['busTimetable', id, date],
    load: (api) =>
      readData(
        api.GET('/bus/routes/{id}/timetable', { params: { path: { id }, query: { date } } }),
      ),
    isPersisted: true,
  });
}
