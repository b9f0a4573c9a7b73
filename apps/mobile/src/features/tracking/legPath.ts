/** Converts between places on a leg and the timetable times at which the vehicle is there. */
import { along } from '@turf/along';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import { toPosition } from '../../geo/camera';
import { measureDistanceM } from '../../geo/distance';
import type { Position } from '../../services/location';
import { measurePathM } from '../history/record';
import { getItemAt, type TripLeg, type TripStop } from './trip';

// A route can pass a stop twice, so a stop is looked for only this far past the previous one.
const MAX_DETOUR_FACTOR = 3;
const MAX_DETOUR_M = 500;

/** `fraction` of the way from the stop at `stopIndex` to the next; 0 is at that stop. */
export interface LegLocation {
  stopIndex: number;
  fraction: number;
}

export function toCoordinate({ lat, lon }: Position): number[] {
  return [lon, lat];
}

export function projectOnPath(
  coordinates: number[][],
  position: Position,
): { coordinate: number[]; segmentIndex: number; alongM: number; offPathM: number } {
  const { geometry, properties } = nearestPointOnLine(
    { type: 'LineString', coordinates },
    toCoordinate(position),
    { units: 'meters' },
  );
  return {
    coordinate: geometry.coordinates,
    segmentIndex: properties.segmentIndex,
    alongM: properties.totalDistance,
    offPathM: properties.pointDistance,
  };
}

/** The shortest start of `coordinates` that is at least `lengthM` long. */
function takePathStart(coordinates: number[][], lengthM: number): number[][] {
  let totalM = 0;
  const lastIndex = coordinates.findIndex((coordinate, index) => {
    const previous = coordinates[index - 1] ?? coordinate;
    totalM += measureDistanceM(toPosition(previous), toPosition(coordinate));
    return totalM >= lengthM;
  });
  return lastIndex < 0 ? coordinates : coordinates.slice(0, lastIndex + 1);
}

/** Cuts `geometry`, which starts at the first stop, at each stop. Without it, paths are straight. */
export function attachPaths<Stop extends Position>(
  stops: Stop[],
  geometry: number[][],
): (Stop & Pick<TripStop, 'path' | 'pathLengthM'>)[] {
  let remaining = geometry;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (!previous) return { ...stop, path: [], pathLengthM: 0 };
    let path = [toCoordinate(previous), toCoordinate(stop)];
    if (remaining.length >= 2) {
      const searchLengthM = measureDistanceM(previous, stop) * MAX_DETOUR_FACTOR + MAX_DETOUR_M;
      const cut = projectOnPath(takePathStart(remaining, searchLengthM), stop);
      if (cut.offPathM <= MAX_DETOUR_M) {
        path = [...remaining.slice(0, cut.segmentIndex + 1), cut.coordinate];
        remaining = [cut.coordinate, ...remaining.slice(cut.segmentIndex + 1)];
      }
    }
    return { ...stop, path, pathLengthM: measurePathM(path.map(toPosition)) };
  });
}

/** Where the timetable puts the vehicle at `timetableMs`. */
export function locateByTime({ stops }: TripLeg, timetableMs: number): LegLocation {
  const nextIndex = stops.findIndex((stop, index) => index > 0 && timetableMs < stop.arriveAtMs);
  if (nextIndex < 0) return { stopIndex: stops.length - 1, fraction: 0 };
  const stopIndex = nextIndex - 1;
  const { departAtMs } = getItemAt(stops, stopIndex);
  if (timetableMs <= departAtMs) return { stopIndex, fraction: 0 };
  const runMs = getItemAt(stops, nextIndex).arriveAtMs - departAtMs;
  return { stopIndex, fraction: (timetableMs - departAtMs) / runMs };
}

export function getPositionAt({ stops }: TripLeg, { stopIndex, fraction }: LegLocation): Position {
  const next = stops[stopIndex + 1];
  if (!next) return toPosition(getItemAt(getItemAt(stops, -1).path, -1));
  const line = { type: 'LineString' as const, coordinates: next.path };
  const point = along(line, fraction * next.pathLengthM, { units: 'meters' });
  return toPosition(point.geometry.coordinates);
}

/** The share of the leg's length that lies before `location`. */
export function getTravelledShare({ stops }: TripLeg, location: LegLocation): number {
  const sumLengthsM = (endStops: TripStop[]): number =>
    endStops.reduce((sum, stop) => sum + stop.pathLengthM, 0);
  const travelledM =
    sumLengthsM(stops.slice(0, location.stopIndex + 1)) +
    location.fraction * (stops[location.stopIndex + 1]?.pathLengthM ?? 0);
  return travelledM / Math.max(sumLengthsM(stops), 1);
}
