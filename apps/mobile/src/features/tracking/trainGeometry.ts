import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import { parseStopId } from '../stations/stopId';
import { projectOnPath, toCoordinate } from './legPath';

// Longer than this many times the straight distance, a line is not the way that the train takes.
const MAX_DETOUR_FACTOR = 2;

type Stop = Schemas['TrainStop'];

function sliceLine(line: Schemas['Line'], start: Stop, end: Stop): number[][] | null {
  const [from, to] = [projectOnPath(line.geometry, start), projectOnPath(line.geometry, end)];
  if (Math.abs(to.alongM - from.alongM) > measureDistanceM(start, end) * MAX_DETOUR_FACTOR) {
    return null;
  }
  const [first, last] = from.alongM <= to.alongM ? [from, to] : [to, from];
  const between = line.geometry.slice(first.segmentIndex + 1, last.segmentIndex + 1);
  const path = [first.coordinate, ...between, last.coordinate];
  return first === from ? path : path.reverse();
}

/** The track through `stops`. It is straight between two stops that share no line. */
export function traceTrainGeometry(stops: Stop[], lines: Schemas['Line'][]): number[][] {
  return stops.flatMap((end, index) => {
    const start = stops[index - 1];
    if (!start) return [];
    const sharedLine = lines.find(
      ({ operator, stationIds, geometry }) =>
        operator === parseStopId(end.stopId).operator &&
        geometry.length >= 2 &&
        [start, end].every(({ stationId }) => stationIds.includes(stationId)),
    );
    return (sharedLine && sliceLine(sharedLine, start, end)) ?? [start, end].map(toCoordinate);
  });
}
