/** Chooses the markers and labels that a view has room for. */
import { getMarkerSize } from '../../components/MapGlyphs';
import { createProjection, type Point } from '../../geo/camera';
import type { MapCamera, MapLabel, MapMarker, MapSize } from '../../services/map';

/** Counts labels too, because the tile map mounts each as a marker. */
const MAX_MARKER_COUNT = 300;
const MAX_LABEL_COUNT = 80;
/** Markers this far outside the view are kept, so that a short pan reveals them. */
const OFFSCREEN_MARGIN = 40;
const LABEL_PADDING = 2;
const NARROW_CHARACTER_EM = 0.62;
const FIRST_WIDE_CODE_POINT = 0x2e80;
/** Right, left, above, below, then the corners. */
const LABEL_DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
];

/** A rectangle by its centre. */
type Box = Point & MapSize;
type MarkerBox = Box & { marker: MapMarker };

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

function isInsideView(box: Box, size: MapSize): boolean {
  return (
    Math.abs(box.x) * 2 + box.width <= size.width && Math.abs(box.y) * 2 + box.height <= size.height
  );
}

/** Moving and fixed markers ignore each other, so that a passing train hides no station. */
function isCrowded(box: MarkerBox, placedBoxes: MarkerBox[]): boolean {
  const { clearance, isMoving = false, isSelected } = box.marker;
  if (clearance === undefined || isSelected) return false;
  return placedBoxes.some(
    (other) =>
      (other.marker.isMoving ?? false) === isMoving &&
      (Math.hypot(box.x - other.x, box.y - other.y) < clearance || isOverlapping(box, other)),
  );
}

function placeMarkers(markers: MapMarker[], camera: MapCamera, size: MapSize): MarkerBox[] {
  const project = createProjection(camera);
  const margin = 2 * OFFSCREEN_MARGIN;
  const view = { x: 0, y: 0, width: size.width + margin, height: size.height + margin };
  const placedBoxes: MarkerBox[] = [];
  for (const marker of markers) {
    const box = { ...project(marker), ...getMarkerSize(marker), marker };
    if (isOverlapping(box, view) && !isCrowded(box, placedBoxes)) placedBoxes.push(box);
  }
  const labelCount = placedBoxes.filter(({ marker }) => marker.label).length;
  const markerCount = MAX_MARKER_COUNT - Math.min(labelCount, MAX_LABEL_COUNT);
  return [
    ...placedBoxes.filter(({ marker }) => marker.isSelected),
    ...placedBoxes.filter(({ marker }) => !marker.isSelected),
  ].slice(0, markerCount);
}

function estimateLabelSize(text: string, fontSize: number): MapSize {
  const widthEm = [...text].reduce(
    (sum, character) =>
      sum + (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT ? 1 : NARROW_CHARACTER_EM),
    0,
  );
  return {
    width: Math.ceil(widthEm * fontSize) + 2 * LABEL_PADDING,
    height: Math.ceil(fontSize) + 2 * LABEL_PADDING,
  };
}

function placeLabels(markerBoxes: MarkerBox[], size: MapSize, fontSize: number): MapLabel[] {
  const fixedBoxes = markerBoxes.filter(({ marker }) => !marker.isMoving);
  const occupiedBoxes: Box[] = [...fixedBoxes];
  const labels: MapLabel[] = [];
  for (const { marker, x, y, width, height } of fixedBoxes) {
    if (!marker.label || labels.length === MAX_LABEL_COUNT) continue;
    const labelSize = estimateLabelSize(marker.label, fontSize);
    const box = LABEL_DIRECTIONS.map((direction) => ({
      ...labelSize,
      x: x + direction.x * ((width + labelSize.width) / 2 + 1),
      y: y + direction.y * ((height + labelSize.height) / 2 + 1),
    })).find(
      (candidate) =>
        isInsideView(candidate, size) &&
        !occupiedBoxes.some((other) => isOverlapping(candidate, other)),
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push({
      ...labelSize,
      id: marker.id,
      lat: marker.lat,
      lon: marker.lon,
      text: marker.label,
      fontSize,
      left: Math.round(box.x - x - box.width / 2),
      top: Math.round(box.y - y - box.height / 2),
    });
  }
  return labels;
}

export function layOutMarkers(
  markers: MapMarker[],
  camera: MapCamera,
  size: MapSize,
  fontSize: number,
): { markers: MapMarker[]; labels: MapLabel[] } {
  const boxes = placeMarkers(markers, camera, size);
  return { markers: boxes.map(({ marker }) => marker), labels: placeLabels(boxes, size, fontSize) };
}
