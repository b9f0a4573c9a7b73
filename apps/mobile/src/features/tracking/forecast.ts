import { MINUTE_MS } from '../../time/time';
import { getTransferRisk, type TransferRisk } from '../planner/transferRisk';
import { locateByTime, type LegLocation } from './legPath';
import {
  getFirstStop,
  getItemAt,
  getLastStop,
  type RideStatus,
  type Trip,
  type TripLeg,
} from './trip';
import type { Progress } from './progress';

export interface LegForecast {
  leg: TripLeg;
  legIndex: number;
  status: RideStatus;
  /** Added to each of the leg's timetable times. */
  offsetMs: number;
  departAtMs: number;
  arriveAtMs: number;
  /** Null unless this ride follows another or is cancelled. */
  risk: TransferRisk | null;
}

/** The expected times of the current leg and of each one after it. */
export function forecastLegs(trip: Trip, progress: Progress): LegForecast[] {
  const firstRideIndex = trip.legs.findIndex((leg) => leg.ride);
  const forecasts: LegForecast[] = [];
  for (const [legIndex, leg] of trip.legs.entries()) {
    if (legIndex < progress.legIndex) continue;
    const status = getItemAt(progress.statuses, legIndex);
    const { departAtMs } = getFirstStop(leg);
    const previous = forecasts.at(-1);
    let offsetMs = status.delayMs ?? 0;
    let risk: TransferRisk | null = null;
    if (!previous) {
      offsetMs = progress.offsetMs;
      if (progress.hasMissedTransfer) risk = 'missed';
    } else if (!leg.ride) {
      offsetMs = previous.arriveAtMs - departAtMs;
    } else if (legIndex > firstRideIndex) {
      const slackMs = departAtMs + offsetMs - previous.arriveAtMs;
      risk = leg.ride.isFrequent ? 'safe' : getTransferRisk(Math.round(slackMs / MINUTE_MS));
      // The rider cannot leave before getting there, whichever vehicle they then take.
      offsetMs += Math.max(0, -slackMs);
    }
    const isRiding = !previous && progress.hasBoarded;
    forecasts.push({
      leg,
      legIndex,
      status,
      offsetMs,
      departAtMs: departAtMs + offsetMs,
      arriveAtMs: getLastStop(leg).arriveAtMs + offsetMs,
      risk: status.isCancelled && !isRiding ? 'missed' : risk,
    });
  }
  return forecasts;
}

export function locateRider({ leg, offsetMs }: LegForecast, atMs: number): LegLocation {
  return locateByTime(leg, atMs - offsetMs);
}

/** The calls that remain at `atMs`, the rider's own included. */
export function countStopsLeft(forecast: LegForecast, atMs: number): number {
  return forecast.leg.stops.length - 1 - locateRider(forecast, atMs).stopIndex;
}

/** Where and when the rider can next change plans: the next stop, or the one they wait at. */
export function findReplanStart(
  current: LegForecast,
  nowMs: number,
): { stopId: string; atMs: number } {
  const { leg, offsetMs, departAtMs } = current;
  const isWaiting = leg.ride && nowMs <= departAtMs;
  if (isWaiting) return { stopId: getFirstStop(leg).stopId, atMs: nowMs };
  const stop = leg.stops[locateRider(current, nowMs).stopIndex + 1] ?? getLastStop(leg);
  return { stopId: stop.stopId, atMs: Math.max(nowMs, stop.arriveAtMs + offsetMs) };
}
