/** Finds what a touch meant: the nearest item within half a touch target of it. */
import { createProjection, toPosition, type Point } from '../../geo/camera';
import type { Position } from '../../services/location';
import type { MapLine } from '../../services/map';
import { TOUCH_TARGET } from '../../theme/tokens';

function findNearest<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  let nearest: { item?: Item; distance: number } = { distance: TOUCH_TARGET / 2 };
  for (const item of items) {
    const distance = measure(item);
    if (distance < nearest.distance) nearest = { item, distance };
  }
  return nearest.item;
}

/** The distance from the origin to a segment. */
function measureSegmentDistance(start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projected = -(start.x * dx + start.y * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.min(Math.max(projected, 0), 1);
  return Math.hypot(start.x + fraction * dx, start.y + fraction * dy);
}

export function findNearestPosition<Item extends Position>(
  items: Item[],
  touch: Position,
  zoom: number,
): Item | undefined {
  const project = createProjection({ ...touch, zoom });
  return findNearest(items, (item) => {
    const { x, y } = project(item);
    return Math.hypot(x, y);
  });
}

export function findNearestLine(
  lines: MapLine[],
  touch: Position,
  zoom: number,
): MapLine | undefined {
  const project = createProjection({ ...touch, zoom });
  return findNearest(lines, ({ coordinates }) =>
    coordinates
      .map((pair) => project(toPosition(pair)))
      .reduce(
        (distance, point, index, points) =>
          Math.min(distance, measureSegmentDistance(point, points[index + 1] ?? point)),
        Infinity,
      ),
  );
}
