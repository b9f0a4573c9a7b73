import { measureDistanceM } from '../../geo/distance';
import type { PositionFix } from '../../services/tracking';
import { getBearingDeg } from './heading';

const MAX_FIX_GAP_MS = 15_000;
// Below this speed a course is GPS noise.
const MIN_MOVING_SPEED_KMH = 5;

/** Fills in the speed and heading from the previous fix where the device reports none. */
export function completeMotion(fix: PositionFix, previous: PositionFix | null): PositionFix {
  if (!previous || fix.timeMs - previous.timeMs > MAX_FIX_GAP_MS) return fix;
  const elapsedSec = (fix.timeMs - previous.timeMs) / 1000;
  const speedKmh =
    fix.speedKmh ??
    (elapsedSec > 0 ? (measureDistanceM(previous, fix) / elapsedSec) * 3.6 : previous.speedKmh);
  const isMoving = speedKmh !== null && speedKmh >= MIN_MOVING_SPEED_KMH;
  const headingDeg = isMoving
    ? (fix.headingDeg ?? getBearingDeg(previous, fix))
    : previous.headingDeg;
  return { ...fix, speedKmh, headingDeg };
}
