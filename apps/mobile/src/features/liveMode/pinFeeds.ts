import type { ApiClient } from '../../api/client';
import { MINUTE_MS, toMs } from '../../time/time';
import { getArrivalMs, getLiveArrivalMs } from '../bus/busStatus';
import { getExpectedTime } from '../rail/calls';
import { loadNextDepartures } from '../rail/nextDepartures';
import { getRouteBadge } from '../tracking/buildTrip';
import { loadBusEstimate, loadTrainStatus } from '../tracking/rideFeeds';
import type { Pin, PinnedDeparture, PinTarget, StationKey } from './pin';

const MAX_DEPARTURE_COUNT = 10;

export type PinUpdate = Pick<Pin, 'departures' | 'updatedAtMs'>;
type PinnedVehicle = Pick<PinnedDeparture, 'badge' | 'colorHex' | 'headsign'>;

export async function loadStationUpdate(
  api: ApiClient,
  { stopId, direction, destinationId }: StationKey,
  nowMs: number,
): Promise<PinUpdate> {
  const board = await loadNextDepartures(api, { refId: stopId, direction, destinationId });
  // A line that runs at intervals has no exact time to count down to.
  const departures = board.departures.filter(({ headway }) => !headway);
  return {
    departures: departures.slice(0, MAX_DEPARTURE_COUNT).map((departure) => ({
      badge: getRouteBadge(departure.route, departure.trainNo),
      colorHex: departure.route.colorHex,
      headsign: departure.destination,
      platform: departure.platform,
      departAtMs: toMs(getExpectedTime(departure)),
      isLive: departure.estimatedTime !== null,
      delayMin: departure.delayMin,
      isCancelled: false,
    })),
    updatedAtMs: toMs(board.updatedAt ?? nowMs),
  };
}

/** It has no departure when no vehicle is expected at a known time. */
export async function loadVehicleUpdate(
  api: ApiClient,
  target: Exclude<PinTarget, StationKey>,
  { badge, colorHex, headsign }: PinnedVehicle,
  nowMs: number,
): Promise<PinUpdate> {
  const vehicle = { badge, colorHex, headsign };
  if (target.type === 'train') {
    const { delayMin, isCancelled, platform, updatedAt } = await loadTrainStatus(api, target);
    const departAtMs = target.scheduledAtMs + (delayMin ?? 0) * MINUTE_MS;
    const isLive = delayMin !== null;
    return {
      departures: [{ ...vehicle, platform, departAtMs, isLive, delayMin, isCancelled }],
      updatedAtMs: toMs(updatedAt ?? nowMs),
    };
  }
  const estimate = await loadBusEstimate(api, target);
  const departAtMs = estimate ? getArrivalMs(estimate) : null;
  if (!estimate || departAtMs === null) return { departures: [], updatedAtMs: nowMs };
  const isLive = getLiveArrivalMs(estimate) !== null;
  return {
    departures: [
      { ...vehicle, platform: null, departAtMs, isLive, delayMin: null, isCancelled: false },
    ],
    updatedAtMs: toMs(estimate.updatedAt ?? nowMs),
  };
}
