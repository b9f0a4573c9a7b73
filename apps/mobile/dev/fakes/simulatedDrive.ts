import type { Schemas } from '../../src/api/client';
import { getBearingDeg } from '../../src/features/freeway/heading';
import { toPosition } from '../../src/geo/camera';
import { measureDistanceM } from '../../src/geo/distance';
import type { Position } from '../../src/services/location';
import type { PositionFix } from '../../src/services/tracking';

export type SimulatedFix = Omit<PositionFix, 'timeMs'> & { headingDeg: number };

export function findNearestIndex(positions: Position[], target: Position): number {
  const distancesM = positions.map((position) => measureDistanceM(position, target));
  return distancesM.indexOf(Math.min(...distancesM));
}

/** Joins one carriageway's shapes, dropping the part of each that overlaps the one before. */
export function joinShapes(shapes: Schemas['FreewayShape'][]): Position[] {
  const path: Position[] = [];
  for (const shape of shapes) {
    const positions = shape.geometry.map(toPosition);
    const end = path.at(-1);
    path.push(...positions.slice(end ? findNearestIndex(positions, end) + 1 : 0));
  }
  return path;
}

/** One fix per second along `path`. */
export function generateFixes(path: Position[], speedKmh: number): SimulatedFix[] {
  const fixes: SimulatedFix[] = [];
  let offsetM = 0;
  path.forEach((end, index) => {
    const start = path[index - 1] ?? end;
    const lengthM = measureDistanceM(start, end);
    for (; offsetM < lengthM; offsetM += speedKmh / 3.6) {
      fixes.push({
        lat: start.lat + ((end.lat - start.lat) * offsetM) / lengthM,
        lon: start.lon + ((end.lon - start.lon) * offsetM) / lengthM,
        headingDeg: getBearingDeg(start, end),
        speedKmh,
        accuracyM: 5,
      });
    }
    offsetM -= lengthM;
  });
  return fixes;
}
