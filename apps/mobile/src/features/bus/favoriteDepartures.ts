/** A bus favourite's next departures, for its card on Home, widgets and Live Mode. */
import { ApiError, type ApiClient, type Schemas } from '../../api/client';
import type { Position } from '../../services/location';
import type { BusStopTarget, RouteTarget } from '../favorites/store';
import { loadBusEstimates, loadBusRoute, loadBusStop } from './queries';
import { findDirection, findNearestRow, listRouteRows } from './routeRows';

export interface BusDepartures extends Pick<Schemas['BusEstimates'], 'updatedAt' | 'liveStatus'> {
  stop: Schemas['StopName'];
  /** Soonest first. A route favourite has at most one. */
  arrivals: Schemas['BusArrival'][];
}

export function selectStopDepartures(
  { routeIds }: BusStopTarget,
  { stop, arrivals, updatedAt, liveStatus }: Schemas['BusStopBoard'],
): BusDepartures {
  const chosen = arrivals.filter(({ route }) => !routeIds || routeIds.includes(route.id));
  return { stop, arrivals: chosen, updatedAt, liveStatus };
}

/**
 * Without a saved stop, it uses the stop nearest to `position`, or else the first one.
 * Undefined if the route no longer calls at the saved stop.
 */
export function selectRouteDepartures(
  target: RouteTarget,
  route: Schemas['BusRoute'],
  live: Schemas['BusEstimates'],
  position?: Position,
): BusDepartures | undefined {
  const direction = findDirection(route, target.direction);
  if (!direction) return undefined;
  const rows = listRouteRows(route, direction, undefined, live);
  const row = target.stop
    ? rows.find(({ stop }) => stop.stopId === target.stop?.stopId)
    : (findNearestRow(rows, position)?.row ?? rows[0]);
  if (!row) return undefined;
  const { isLoop, destinationZh, destinationEn } = direction;
  const arrival = { route, isLoop, destinationZh, destinationEn, branchZh: null, branchEn: null };
  return {
    stop: row.stop,
    arrivals: row.estimate ? [{ ...arrival, estimate: row.estimate }] : [],
    updatedAt: live.updatedAt,
    liveStatus: live.liveStatus,
  };
}

export function createNotServedError({ refId }: RouteTarget): ApiError {
  return new ApiError(404, 'notFound', `routeId=${refId} does not call at the saved stop`);
}

/** Rejects with a `notFound` error if the favourite is no longer served. */
export async function loadBusDepartures(
  api: ApiClient,
  target: RouteTarget | BusStopTarget,
): Promise<BusDepartures> {
  if (target.type === 'busStop') {
    return selectStopDepartures(target, await loadBusStop(api, target.refId));
  }
  const [route, live] = await Promise.all([
    loadBusRoute(api, target.refId),
    loadBusEstimates(api, target.refId),
  ]);
  const departures = selectRouteDepartures(target, route, live);
  if (!departures) throw createNotServedError(target);
  return departures;
}
