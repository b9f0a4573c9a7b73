import { measureDistanceM } from '../../geo/distance';
import type { Position } from '../../services/location';
import type { PositionFix } from '../../services/tracking';
import { formatIsoTime, toMs } from '../../time/time';
import type { HistoryPoint } from '../history/record';
import { forecastLegs, locateRider } from './forecast';
import { getPositionAt } from './legPath';
import { hasLostSignal, isGoodFix, type Progress } from './progress';
import { isRailLeg, type Trip } from './trip';

const POINT_INTERVAL_MS = 15_000;
const MIN_POINT_DISTANCE_M = 20;

function buildPoint({ lat, lon }: Position, atMs: number, estimated: boolean): HistoryPoint {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));
  return { lat: roundDegrees(lat), lon: roundDegrees(lon), t: formatIsoTime(atMs), estimated };
}

/** One point, or none if `fix` is poor or too close to a measured `lastPoint`. */
export function listMeasuredPoints(fix: PositionFix, lastPoint?: HistoryPoint): HistoryPoint[] {
  const isNew =
    !lastPoint ||
    (lastPoint.estimated && fix.timeMs >= toMs(lastPoint.t)) ||
    (fix.timeMs - toMs(lastPoint.t) >= POINT_INTERVAL_MS &&
      measureDistanceM(lastPoint, fix) >= MIN_POINT_DISTANCE_M);
  return isGoodFix(fix) && isNew ? [buildPoint(fix, fix.timeMs, false)] : [];
}

/** Without a signal, the points on rail legs since `lastPoint`: on the line, at scheduled speed. */
export function listEstimatedPoints(
  trip: Trip,
  progress: Progress,
  nowMs: number,
  lastPoint?: HistoryPoint,
): HistoryPoint[] {
  if (!hasLostSignal(progress, nowMs)) return [];
  const points: HistoryPoint[] = [];
  let lastMs = Math.max(progress.lastGoodFixAtMs, lastPoint ? toMs(lastPoint.t) : 0);
  for (const forecast of forecastLegs(trip, progress).filter(({ leg }) => isRailLeg(leg))) {
    // A point's time has whole seconds, so the arrival needs them too to be reached.
    const arriveAtMs = forecast.arriveAtMs - (forecast.arriveAtMs % 1000);
    while (lastMs < arriveAtMs) {
      const atMs = Math.min(Math.max(lastMs + POINT_INTERVAL_MS, forecast.departAtMs), arriveAtMs);
      if (atMs > nowMs) return points;
      points.push(buildPoint(getPositionAt(forecast.leg, locateRider(forecast, atMs)), atMs, true));
      lastMs = atMs;
    }
  }
  return points;
}
