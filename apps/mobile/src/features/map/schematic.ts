/** Straightens a graph into a diagram with evenly spaced nodes and edges at multiples of 45°. */
import type { Point } from '../../geo/camera';

const ANGLE_STEP = Math.PI / 4;
const ITERATION_COUNT = 800;
const MIN_EDGE_LENGTH = 1;
const MIN_NODE_DISTANCE = 0.95;
/** Separating nodes compares every pair, so it runs on only one iteration in this many. */
const SEPARATION_INTERVAL = 40;
/** An edge within this distance of its 45° direction is drawn without a bend. */
const MAX_STRAIGHT_ERROR = 0.12;

/** Two indexes into the graph's points. */
export type Edge = [number, number];

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function getAngle({ x, y }: Point): number {
  return Math.atan2(y, x);
}

function toVector(angle: number, length: number): Point {
  return { x: Math.cos(angle) * length, y: Math.sin(angle) * length };
}

function getEdgeVector(points: Point[], [start, end]: Edge): Point {
  return subtractPoints(points[end]!, points[start]!);
}

/** Moves both points equally, so that the vector from `start` to `end` becomes `target`. */
function setVector(start: Point, end: Point, target: Point): void {
  const error = subtractPoints(target, subtractPoints(end, start));
  start.x -= error.x / 2;
  start.y -= error.y / 2;
  end.x += error.x / 2;
  end.y += error.y / 2;
}

function separatePoints(points: Point[]): void {
  points.forEach((start, index) => {
    for (const end of points.slice(index + 1)) {
      if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_NODE_DISTANCE) {
        setVector(start, end, toVector(getAngle(subtractPoints(end, start)), MIN_EDGE_LENGTH));
      }
    }
  });
}

/** Moves `points` in place until each edge is as near as it can be to its target vector. */
function relaxEdges(
  points: Point[],
  edges: Edge[],
  getTarget: (vector: Point, edgeIndex: number) => Point,
): void {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    if (iteration % SEPARATION_INTERVAL === 0) separatePoints(points);
    edges.forEach((edge, edgeIndex) => {
      const target = getTarget(getEdgeVector(points, edge), edgeIndex);
      setVector(points[edge[0]]!, points[edge[1]]!, target);
    });
  }
}

/** Rounds each edge's angle, the best aligned first, so that no two leave a node the same way. */
function assignAngles(points: Point[], edges: Edge[]): number[] {
  const steps = edges.map((edge) => getAngle(getEdgeVector(points, edge)) / ANGLE_STEP);
  const getError = (index: number): number => Math.abs(steps[index]! - Math.round(steps[index]!));
  const usedPorts = new Set<string>();
  const angles: number[] = [];
  for (const index of [...edges.keys()].sort((a, b) => getError(a) - getError(b))) {
    const [start, end] = edges[index]!;
    const listPorts = (step: number): string[] => [
      `${start}/${step & 7}`,
      `${end}/${(step + 4) & 7}`,
    ];
    const nearest = Math.round(steps[index]!);
    const side = steps[index]! >= nearest ? 1 : -1;
    const step =
      [nearest, nearest + side, nearest - side].find((candidate) =>
        listPorts(candidate).every((port) => !usedPorts.has(port)),
      ) ?? nearest;
    listPorts(step).forEach((port) => usedPorts.add(port));
    angles[index] = step * ANGLE_STEP;
  }
  return angles;
}

/** Pulls each node that has two neighbours towards their midpoint, which removes small kinks. */
function smoothPoints(points: Point[], edges: Edge[]): Point[] {
  return points.map((point, index) => {
    const [first, second, third] = edges
      .filter((edge) => edge.includes(index))
      .map(([start, end]) => points[start === index ? end : start]!);
    if (!first || !second || third) return { ...point };
    return { x: (first.x + 2 * point.x + second.x) / 4, y: (first.y + 2 * point.y + second.y) / 4 };
  });
}

/** `points` are in units of a typical edge. So is the result, in which no edge is much shorter. */
export function layOutSchematic(points: Point[], edges: Edge[]): Point[] {
  const spaced = points.map((point) => ({ ...point }));
  const trueAngles = edges.map((edge) => getAngle(getEdgeVector(points, edge)));
  relaxEdges(spaced, edges, (_, index) => toVector(trueAngles[index]!, MIN_EDGE_LENGTH));

  const result = smoothPoints(smoothPoints(spaced, edges), edges);
  const angles = assignAngles(result, edges);
  relaxEdges(result, edges, ({ x, y }, index) => {
    const direction = toVector(angles[index]!, 1);
    return toVector(angles[index]!, Math.max(x * direction.x + y * direction.y, MIN_EDGE_LENGTH));
  });
  return result;
}

/** The points after `start`: `end`, preceded by a bend if the edge is not at a multiple of 45°. */
export function routeEdge(start: Point, end: Point): Point[] {
  const { x, y } = subtractPoints(end, start);
  const diagonal = Math.min(Math.abs(x), Math.abs(y));
  const straight = Math.max(Math.abs(x), Math.abs(y)) - diagonal;
  if (Math.min(diagonal, straight) < MAX_STRAIGHT_ERROR) return [end];
  return [{ x: start.x + Math.sign(x) * diagonal, y: start.y + Math.sign(y) * diagonal }, end];
}
