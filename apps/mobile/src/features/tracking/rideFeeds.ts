/** The live feeds of a trip or a pin. Their requests name vehicles and stops, never a position. */
import { readData, type ApiClient, type Schemas } from '../../api/client';
import { MINUTE_MS } from '../../time/time';
import { getLiveArrivalMs } from '../bus/busStatus';
import { toDelayMs } from './buildTrip';
import { forecastLegs, type LegForecast } from './forecast';
import { isRideMeasured, type Progress } from './progress';
import {
  getFirstStop,
  type BusCallKey,
  type RideStatus,
  type TrainCallKey,
  type Trip,
} from './trip';

const MAX_POLLED_RIDE_COUNT = 2;
// A bus expected this much before the planned one is an earlier bus.
const MAX_BUS_EARLINESS_MS = 4 * MINUTE_MS;
// Once the bus is this close, the stop's estimate may already be that of the next bus.
export const BUS_HANDOVER_MS = MINUTE_MS;
const BUS_FEED_HORIZON_MS = 30 * MINUTE_MS;

export function loadTrainStatus(
  api: ApiClient,
  { trainNo, operator, serviceDate, stopIndex }: TrainCallKey,
): Promise<Schemas['TrainRideStatus']> {
  return readData(
    api.GET('/rides/trains/{trainNo}', {
      params: { path: { trainNo }, query: { operator, serviceDate, stopIndex } },
    }),
  );
}

export async function loadBusEstimate(
  api: ApiClient,
  { routeId, direction, stopId, patternId }: BusCallKey,
): Promise<Schemas['BusEstimate'] | undefined> {
  const { estimates } = await readData(
    api.GET('/bus/routes/{id}/estimates', { params: { path: { id: routeId }, query: { stopId } } }),
  );
  return estimates.find(
    (estimate) =>
      estimate.stopId === stopId &&
      estimate.direction === direction &&
      (!patternId || estimate.patternId === patternId),
  );
}

/** The next rides about which a feed can tell more than the rider's own position does. */
export function listRidesToPoll(trip: Trip, progress: Progress, nowMs: number): LegForecast[] {
  return forecastLegs(trip, progress)
    .filter(({ leg, legIndex, departAtMs }) => {
      const call = leg.ride?.boardingCall;
      if (call?.type === 'bus') {
        return departAtMs - nowMs > BUS_HANDOVER_MS && departAtMs - nowMs < BUS_FEED_HORIZON_MS;
      }
      return call && !(legIndex === progress.legIndex && isRideMeasured(progress, nowMs));
    })
    .slice(0, MAX_POLLED_RIDE_COUNT);
}

export async function loadRideStatus(
  api: ApiClient,
  { leg, status }: LegForecast,
): Promise<RideStatus> {
  const call = leg.ride?.boardingCall;
  if (!call) return status;
  if (call.type === 'train') {
    const { delayMin, isCancelled, platform } = await loadTrainStatus(api, call);
    return { delayMs: toDelayMs(delayMin), isCancelled, platform: platform ?? status.platform };
  }
  const estimate = await loadBusEstimate(api, call);
  const arrivalMs = estimate ? getLiveArrivalMs(estimate) : null;
  const delayMs = arrivalMs === null ? null : arrivalMs - getFirstStop(leg).departAtMs;
  return delayMs === null || delayMs < -MAX_BUS_EARLINESS_MS ? status : { ...status, delayMs };
}
