import type { Schemas } from '../../api/client';
import { toPosition } from '../../geo/camera';
import type { Position } from '../../services/location';
import { buildGridIndex, type GridIndex } from './gridIndex';
import { getBearingDeg, getHeadingDifferenceDeg, getOffset } from './heading';

export const MAX_MATCH_DISTANCE_M = 45;
const MAX_HEADING_DIFFERENCE_DEG = 45;

export type RoadLevel = Schemas['FreewayShape']['level'];

interface Edge {
  shape: Schemas['FreewayShape'];
  start: Position;
  end: Position;
}

export type RoadIndex = GridIndex<Edge>;

export interface RoadMatch {
  shape: Schemas['FreewayShape'];
  distanceM: number;
}

/** The nearest carriageway of each level that runs the driver's way. */
export type RoadMatches = Partial<Record<RoadLevel, RoadMatch>>;

export function buildRoadIndex(shapes: Schemas['FreewayShape'][]): RoadIndex {
  const edges = shapes.flatMap((shape) => {
    const positions = shape.geometry.map(toPosition);
    return positions.slice(1).map((end, index) => ({ shape, start: positions[index] ?? end, end }));
  });
  return buildGridIndex(edges, ({ start, end }) => [start, end], MAX_MATCH_DISTANCE_M);
}

export function matchRoads(index: RoadIndex, position: Position, headingDeg: number): RoadMatches {
  const matches: RoadMatches = {};
  for (const edge of index(position)) {
    const { shape, start, end } = edge;
    const distanceM = measureEdgeDistanceM(position, edge);
    if (
      distanceM < (matches[shape.level]?.distanceM ?? MAX_MATCH_DISTANCE_M) &&
      getHeadingDifferenceDeg(getBearingDeg(start, end), headingDeg) <= MAX_HEADING_DIFFERENCE_DEG
    ) {
      matches[shape.level] = { shape, distanceM };
    }
  }
  return matches;
}

function measureEdgeDistanceM(position: Position, { start, end }: Edge): number {
  const edge = getOffset(start, end);
  const point = getOffset(start, position);
  const dotProduct = point.eastM * edge.eastM + point.northM * edge.northM;
  const share = Math.min(Math.max(dotProduct / (edge.eastM ** 2 + edge.northM ** 2 || 1), 0), 1);
  return Math.hypot(point.eastM - share * edge.eastM, point.northM - share * edge.northM);
}
