import { measureDistanceM } from '../../geo/distance';
import type { PositionFix } from '../../services/tracking';
import { projectOnPath } from './legPath';
import { getItemAt, isRailLeg, type TripLeg } from './trip';

// A train is far longer than a bus, so its rider can be further from the stop's position.
const RAIL_STOP_RADIUS_M = 150;
const BUS_STOP_RADIUS_M = 40;
// Where a route has no shape its path is a straight line, from which the real one strays.
const MIN_OFF_PATH_LIMIT_M = 300;
const OFF_PATH_LIMIT_SHARE = 0.2;
// Where a route passes one position twice, a minute of schedule difference weighs as much as 12 m.
const COST_M_PER_MS = 0.0002;
const MIN_VEHICLE_SPEED_KMH = 12;

interface FixMatch {
  /** The stop at which the rider is, or the last one passed. */
  stopIndex: number;
  isAtStop: boolean;
  /** When the timetable has the vehicle at this position. */
  timetableMs: number;
}

export function getStopRadiusM(leg: TripLeg): number {
  return isRailLeg(leg) ? RAIL_STOP_RADIUS_M : BUS_STOP_RADIUS_M;
}

export function isAtVehicleSpeed({ speedKmh }: PositionFix): boolean {
  return speedKmh !== null && speedKmh >= MIN_VEHICLE_SPEED_KMH;
}

/** A vehicle can be at a stop at any time of its dwell, so this keeps the nearest to `expectedMs`. */
function matchStop(leg: TripLeg, stopIndex: number, expectedMs: number): FixMatch {
  const { arriveAtMs, departAtMs } = getItemAt(leg.stops, stopIndex);
  const latestMs = stopIndex === leg.stops.length - 1 ? arriveAtMs : departAtMs;
  const timetableMs = Math.min(Math.max(expectedMs, arriveAtMs), latestMs);
  return { stopIndex, isAtStop: true, timetableMs };
}

/** Places `fix` on a ride whose timetable time should be near `expectedMs`; null if it is off it. */
export function matchFix(leg: TripLeg, fix: PositionFix, expectedMs: number): FixMatch | null {
  const radiusM = getStopRadiusM(leg);
  const candidates = leg.stops.slice(1).flatMap((end, stopIndex) => {
    const start = getItemAt(leg.stops, stopIndex);
    const limitM = Math.max(MIN_OFF_PATH_LIMIT_M, end.pathLengthM * OFF_PATH_LIMIT_SHARE);
    if (measureDistanceM(start, fix) > end.pathLengthM + limitM) return [];
    const { alongM, offPathM } = projectOnPath(end.path, fix);
    if (offPathM > limitM) return [];

    const remainingM = end.pathLengthM - alongM;
    const runMs = end.arriveAtMs - start.departAtMs;
    // A vehicle that is pulling out of a stop has left it, however near it still is.
    const isAtStart = alongM <= Math.min(radiusM, remainingM) && !isAtVehicleSpeed(fix);
    const isAtEnd = remainingM <= Math.min(radiusM, alongM);
    const match =
      isAtStart || isAtEnd
        ? matchStop(leg, isAtStart ? stopIndex : stopIndex + 1, expectedMs)
        : {
            stopIndex,
            isAtStop: false,
            timetableMs: Math.round(start.departAtMs + (runMs * alongM) / end.pathLengthM),
          };
    // Beyond either end of a path, the nearest point is that end although the rider is not there.
    if (Math.min(alongM, remainingM) <= radiusM && offPathM > MIN_OFF_PATH_LIMIT_M) return [];
    return [{ match, cost: offPathM + Math.abs(match.timetableMs - expectedMs) * COST_M_PER_MS }];
  });
  return candidates.sort((first, second) => first.cost - second.cost)[0]?.match ?? null;
}
