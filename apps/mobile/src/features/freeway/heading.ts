import type { Position } from '../../services/location';

export const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Offset {
  eastM: number;
  northM: number;
}

export function getOffset(start: Position, end: Position): Offset {
  return {
    eastM: (end.lon - start.lon) * Math.cos(start.lat * RADIANS_PER_DEGREE) * METRES_PER_DEGREE,
    northM: (end.lat - start.lat) * METRES_PER_DEGREE,
  };
}

/** Degrees clockwise from north. */
export function getBearingDeg(start: Position, end: Position): number {
  const { eastM, northM } = getOffset(start, end);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** From 0 to 180, the short way round: 355° and 10° are 15° apart. */
export function getHeadingDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
