import { createProjection, toPosition, type Point } from '../../geo/camera';
import type { MapCamera, MapSize } from '../../services/map';

const MIN_STEP = 1;

/** Cohen–Sutherland: one bit for each edge of the canvas that `point` is beyond. */
function getOutcode({ x, y }: Point, { width, height }: MapSize): number {
  return (
    Number(x < -width / 2) |
    (Number(x > width / 2) << 1) |
    (Number(y < -height / 2) << 2) |
    (Number(y > height / 2) << 3)
  );
}

/** An SVG path around the canvas's centre, without the points that would not change a pixel. */
export function buildPath(coordinates: number[][], camera: MapCamera, canvas: MapSize): string {
  const project = createProjection(camera);
  const points = coordinates.map((pair) => project(toPosition(pair)));
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints[keptPoints.length - 1];
    const next = points[index + 1];
    if (previous && next) {
      const sharedOutcode =
        getOutcode(previous, canvas) & getOutcode(point, canvas) & getOutcode(next, canvas);
      if (sharedOutcode || Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_STEP)
        return;
    }
    keptPoints.push(point);
  });
  return keptPoints
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
