/** Web Mercator. Functions marked 'worklet' also run on the UI thread, during gestures. */
import type { Position } from '../services/location';
import type { MapBounds, MapCamera, MapSize } from '../services/map';

export interface Point {
  x: number;
  y: number;
}

export const MIN_ZOOM = 5.5;
export const MAX_ZOOM = 18;
/** The main island with Penghu, Kinmen and Matsu. The camera's centre stays inside. */
export const CAMERA_LIMITS: MapBounds = { south: 21, west: 118, north: 26.5, east: 123 };
const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FIT_MAX_ZOOM = 16;
const FIT_MARGIN = 32;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Points from the world's top left corner. */
function toWorldPoint({ lat, lon }: Position, zoom: number): Point {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - mercatorY) * worldSize };
}

function fromWorldPoint({ x, y }: Point, zoom: number): Position {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns a function from a position to its offset from the centre of the view. */
export function createProjection(camera: MapCamera): (position: Position) => Point {
  'worklet';
  const center = toWorldPoint(camera, camera.zoom);
  return (position) => {
    const point = toWorldPoint(position, camera.zoom);
    return { x: point.x - center.x, y: point.y - center.y };
  };
}

/** The position at `offset` from the centre of the view. */
export function getPositionAt(camera: MapCamera, offset: Point): Position {
  'worklet';
  const center = toWorldPoint(camera, camera.zoom);
  return fromWorldPoint({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

/** Moves the centre to the position now at `offset`. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  'worklet';
  const { lat, lon } = getPositionAt(camera, offset);
  return {
    lat: clamp(lat, CAMERA_LIMITS.south, CAMERA_LIMITS.north),
    lon: clamp(lon, CAMERA_LIMITS.west, CAMERA_LIMITS.east),
    zoom: camera.zoom,
  };
}

/** Scales the view while the position at `focalOffset` stays where it is. */
export function zoomCamera(camera: MapCamera, scale: number, focalOffset: Point): MapCamera {
  'worklet';
  const zoom = clamp(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const focalPosition = getPositionAt(camera, focalOffset);
  return panCamera({ ...focalPosition, zoom }, { x: -focalOffset.x, y: -focalOffset.y });
}

export function isInBounds({ lat, lon }: Position, bounds: MapBounds): boolean {
  const { south, west, north, east } = bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function getViewBounds(camera: MapCamera, { width, height }: MapSize): MapBounds {
  const northWest = getPositionAt(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getPositionAt(camera, { x: width / 2, y: height / 2 });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

export function getEnclosingBounds(positions: Position[]): MapBounds {
  return positions.reduce(
    (bounds, { lat, lon }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lon),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lon),
    }),
    { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity },
  );
}

/** The nearest camera that shows `bounds` between the two insets. */
export function fitCamera(
  bounds: MapBounds,
  size: MapSize,
  topInset: number,
  bottomInset: number,
): MapCamera {
  const start = toWorldPoint({ lat: bounds.north, lon: bounds.west }, 0);
  const end = toWorldPoint({ lat: bounds.south, lon: bounds.east }, 0);
  const width = Math.max(size.width - 2 * FIT_MARGIN, 1);
  const height = Math.max(size.height - topInset - bottomInset - 2 * FIT_MARGIN, 1);
  const scale = Math.min(width / (end.x - start.x), height / (end.y - start.y));
  const center = fromWorldPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0);
  const zoom = clamp(Math.log2(scale), MIN_ZOOM, FIT_MAX_ZOOM);
  return panCamera({ ...center, zoom }, { x: 0, y: (bottomInset - topInset) / 2 });
}

/** The zoom level at which `longitudeSpan` degrees fill `width` points. */
export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((width * 360) / (TILE_SIZE * longitudeSpan));
}

export function getMetresPerPoint({ lat, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

/** Converts a [lon, lat] pair. */
export function toPosition([lon = 0, lat = 0]: number[]): Position {
  return { lat, lon };
}
