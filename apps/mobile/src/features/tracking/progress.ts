/**
 * The rider is wherever the timetable puts the vehicle at `now - offsetMs`. Fixes and live delays
 * only correct that offset, so the trip keeps moving when there are neither.
 */
import { measureDistanceM } from '../../geo/distance';
import type { PositionFix } from '../../services/tracking';
import { MINUTE_MS } from '../../time/time';
import { forecastLegs } from './forecast';
import { getStopRadiusM, isAtVehicleSpeed, matchFix } from './matchFix';
import {
  getDestination,
  getFirstStop,
  getItemAt,
  getLastStop,
  type RideStatus,
  type Trip,
  type TripLeg,
} from './trip';

const MAX_GOOD_ACCURACY_M = 100;
const SIGNAL_TIMEOUT_MS = 30_000;
// While the rider is seen at the boarding stop, the departure is at least this far away.
const BOARDING_HOLD_MS = 20_000;
// Waiting riders wander, so boarding shows only this many stop radii from the stop.
const BOARDING_RADIUS_FACTOR = 2.5;
const WALK_ARRIVAL_RADIUS_M = 60;
const MAX_WALK_OVERRUN_MS = 15 * MINUTE_MS;
// How long a leg outlasts its expected arrival when no fix confirms it.
const LEG_GRACE_MS = 30_000;
const LAST_LEG_GRACE_MS = 2 * MINUTE_MS;
const MAX_TRIP_OVERRUN_MS = 240 * MINUTE_MS;

export interface Progress {
  legIndex: number;
  legStartedAtMs: number;
  /** How far the current leg runs behind its timetable. */
  offsetMs: number;
  /** When a fix last placed the rider on the current ride. */
  matchedAtMs: number | null;
  /** A fix has placed the rider on the current ride, past its first stop. */
  hasBoarded: boolean;
  hasMissedTransfer: boolean;
  lastGoodFixAtMs: number;
  /** One per leg. */
  statuses: RideStatus[];
  /** By `getStopKey`: the departure from a ride's first stop, and the arrival at the others. */
  measuredTimesMs: Record<string, number>;
  /** Set when the trip is over. */
  endedAtMs: number | null;
}

export function getStopKey(legIndex: number, stopIndex: number): string {
  return `${legIndex}:${stopIndex}`;
}

export function createProgress({ legs, startedAtMs }: Trip): Progress {
  const firstLeg = getItemAt(legs, 0);
  const isWalkOnly = legs.every((leg) => !leg.ride);
  return {
    legIndex: 0,
    legStartedAtMs: startedAtMs,
    offsetMs: isWalkOnly
      ? startedAtMs - getFirstStop(firstLeg).departAtMs
      : (firstLeg.initialStatus.delayMs ?? 0),
    matchedAtMs: null,
    hasBoarded: false,
    hasMissedTransfer: false,
    lastGoodFixAtMs: startedAtMs,
    statuses: legs.map((leg) => leg.initialStatus),
    measuredTimesMs: {},
    endedAtMs: null,
  };
}

export function isGoodFix({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_GOOD_ACCURACY_M;
}

export function hasLostSignal(progress: Progress, nowMs: number): boolean {
  return nowMs - progress.lastGoodFixAtMs > SIGNAL_TIMEOUT_MS;
}

/** Whether fixes, not the live feed, currently tell how late the ride is. */
export function isRideMeasured({ hasBoarded, matchedAtMs }: Progress, nowMs: number): boolean {
  return hasBoarded && matchedAtMs !== null && nowMs - matchedAtMs <= SIGNAL_TIMEOUT_MS;
}

function finishLeg(trip: Trip, progress: Progress): Progress {
  const forecasts = forecastLegs(trip, progress);
  const { arriveAtMs } = getItemAt(forecasts, 0);
  const next = forecasts[1];
  if (!next) return { ...progress, endedAtMs: Math.max(arriveAtMs, trip.startedAtMs) };
  return {
    ...progress,
    legIndex: next.legIndex,
    legStartedAtMs: arriveAtMs,
    offsetMs: next.offsetMs,
    matchedAtMs: null,
    hasBoarded: false,
    hasMissedTransfer: next.risk === 'missed',
  };
}

/** Finishes each leg whose arrival has passed. Returns `progress` itself if there is none. */
export function applyTime(trip: Trip, progress: Progress, nowMs: number): Progress {
  if (progress.endedAtMs !== null) return progress;
  const isLastLeg = progress.legIndex === trip.legs.length - 1;
  const arriveAtMs = getLastStop(getItemAt(trip.legs, progress.legIndex)).arriveAtMs;
  const graceMs = isLastLeg ? LAST_LEG_GRACE_MS : LEG_GRACE_MS;
  if (nowMs >= arriveAtMs + progress.offsetMs + graceMs) {
    return applyTime(trip, finishLeg(trip, progress), nowMs);
  }
  // A rider who never boards must not be tracked for ever.
  const isAbandoned = nowMs > getDestination(trip).arriveAtMs + MAX_TRIP_OVERRUN_MS;
  return isAbandoned ? { ...progress, endedAtMs: nowMs } : progress;
}

function applyWalkFix(trip: Trip, progress: Progress, leg: TripLeg, fix: PositionFix): Progress {
  const [start, end] = [getFirstStop(leg), getLastStop(leg)];
  const remainingM = measureDistanceM(fix, end);
  if (remainingM <= WALK_ARRIVAL_RADIUS_M) {
    return finishLeg(trip, { ...progress, offsetMs: fix.timeMs - end.arriveAtMs });
  }
  // A station's entrances can be far from its position, so a walk to one ends by the clock.
  if (progress.legIndex < trip.legs.length - 1) return progress;
  const durationMs = end.arriveAtMs - start.departAtMs;
  const remainingShare = Math.min(1, remainingM / Math.max(measureDistanceM(start, end), 1));
  const arriveAtMs = Math.min(
    fix.timeMs + Math.round(durationMs * remainingShare),
    progress.legStartedAtMs + durationMs + MAX_WALK_OVERRUN_MS,
  );
  return { ...progress, offsetMs: arriveAtMs - end.arriveAtMs };
}

function applyRideFix(trip: Trip, progress: Progress, leg: TripLeg, fix: PositionFix): Progress {
  const { legIndex, hasBoarded, measuredTimesMs } = progress;
  const start = getFirstStop(leg);
  const isAtStart = measureDistanceM(start, fix) <= getStopRadiusM(leg) * BOARDING_RADIUS_FACTOR;
  const delayMs = getItemAt(progress.statuses, legIndex).delayMs ?? 0;
  // Before the departure, speed near the stop is the rider arriving by other means.
  const isLeaving = isAtVehicleSpeed(fix) && fix.timeMs >= start.departAtMs + delayMs;
  if (!hasBoarded && isAtStart && !isLeaving) {
    const offsetMs = Math.max(delayMs, fix.timeMs + BOARDING_HOLD_MS - start.departAtMs);
    return { ...progress, offsetMs, matchedAtMs: fix.timeMs };
  }
  // On the way to the boarding stop, a rider can pass other parts of the line.
  const expectedMs = fix.timeMs - progress.offsetMs;
  if (progress.matchedAtMs === null && expectedMs < start.departAtMs) return progress;

  const match = matchFix(leg, fix, expectedMs);
  if (!match || (match.isAtStop && match.stopIndex === 0)) return progress;
  const { matchedAtMs } = progress;
  const sawDeparture =
    !hasBoarded && matchedAtMs !== null && fix.timeMs - matchedAtMs <= SIGNAL_TIMEOUT_MS;
  const matched = {
    ...progress,
    offsetMs: fix.timeMs - match.timetableMs,
    matchedAtMs: fix.timeMs,
    hasBoarded: true,
    hasMissedTransfer: false,
    measuredTimesMs: {
      ...(sawDeparture && { [getStopKey(legIndex, 0)]: matchedAtMs }),
      ...(match.isAtStop && { [getStopKey(legIndex, match.stopIndex)]: fix.timeMs }),
      ...measuredTimesMs,
    },
  };
  return match.stopIndex === leg.stops.length - 1 ? finishLeg(trip, matched) : matched;
}

export function applyFix(trip: Trip, progress: Progress, fix: PositionFix): Progress {
  const isUsable = isGoodFix(fix) && fix.timeMs >= progress.lastGoodFixAtMs;
  if (!isUsable || progress.endedAtMs !== null) return progress;
  const leg = getItemAt(trip.legs, progress.legIndex);
  const applyLegFix = leg.ride ? applyRideFix : applyWalkFix;
  return applyLegFix(trip, { ...progress, lastGoodFixAtMs: fix.timeMs }, leg, fix);
}

export function applyRideStatus(
  progress: Progress,
  legIndex: number,
  status: RideStatus,
  nowMs: number,
): Progress {
  const previousDelayMs = getItemAt(progress.statuses, legIndex).delayMs;
  // A feed that goes silent does not make a late train punctual.
  const delayMs = status.delayMs ?? previousDelayMs;
  const movesRider =
    legIndex === progress.legIndex &&
    delayMs !== previousDelayMs &&
    !isRideMeasured(progress, nowMs);
  return {
    ...progress,
    offsetMs: movesRider ? (delayMs ?? 0) : progress.offsetMs,
    statuses: progress.statuses.map((old, index) =>
      index === legIndex ? { ...status, delayMs } : old,
    ),
  };
}
