/** Chooses the markers and labels that a view has room for. */
import { getMarkerSize } from '../../components/MapGlyphs';
import { createProjection, toPosition, type Point } from '../../geo/camera';
import type { MapCamera, MapLabel, MapLine, MapMarker, MapSize } from '../../services/map';

/** Counts labels too, because the tile map mounts each as a marker. */
const MAX_MARKER_COUNT = 300;
const MAX_LABEL_COUNT = 80;
/** Markers this far outside the view are kept, so that a short pan reveals them. */
const OFFSCREEN_MARGIN = 40;
const LABEL_PADDING = 2;
/** How far a corner label overlaps its marker's box, whose own corners are empty. */
const CORNER_OVERLAP = 4;
const LINE_SAMPLE_SIZE = 6;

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

/** An upper estimate for the bold system fonts. Anything but ASCII counts as full width. */
function estimateWidthEm(character: string): number {
  if (/[ .,'()\-Ifijlrt]/.test(character)) return 0.38;
  if (/[MWmw]|[^ -~]/.test(character)) return 1;
  return /[A-Z]/.test(character) ? 0.74 : 0.62;
}

function estimateLabelSize(text: string, fontSize: number): MapSize {
  const widthEm = [...text].reduce((sum, character) => sum + estimateWidthEm(character), 0);
  return {
    width: Math.ceil(widthEm * fontSize) + 2 * LABEL_PADDING,
    height: Math.ceil(fontSize) + 2 * LABEL_PADDING,
  };
}

/** Small boxes that cover the parts of `lines` that are in view. */
function sampleLines(lines: MapLine[], camera: MapCamera, size: MapSize): Box[] {
  const project = createProjection(camera);
  return lines
    .flatMap(({ coordinates }) => {
      const points = coordinates.map((pair) => project(toPosition(pair)));
      return points.flatMap((start, index) => {
        const { x, y } = points[index + 1] ?? start;
        const [dx, dy] = [x - start.x, y - start.y];
        const length = Math.ceil(Math.hypot(dx, dy) / LINE_SAMPLE_SIZE);
        return Array.from({ length }, (_, step) => ({
          x: start.x + (dx * step) / length,
          y: start.y + (dy * step) / length,
          width: 1,
          height: 1,
        }));
      });
    })
    .filter((box) => isInsideView(box, size));
}

function listLabelBoxes(markerBox: Box, labelSize: MapSize): Box[] {
  return LABEL_DIRECTIONS.map(({ x, y }) => {
    const gap = x !== 0 && y !== 0 ? -CORNER_OVERLAP : 1;
    return {
      ...labelSize,
      x: markerBox.x + x * ((markerBox.width + labelSize.width) / 2 + Math.max(gap, 0)),
      y: markerBox.y + y * ((markerBox.height + labelSize.height) / 2 + gap),
    };
  });
}

function placeLabels(
  markerBoxes: MarkerBox[],
  lineBoxes: Box[],
  size: MapSize,
  fontSize: number,
): MapLabel[] {
  const fixedBoxes = markerBoxes.filter(({ marker }) => !marker.isMoving);
  const occupiedBoxes: Box[] = [...fixedBoxes, ...lineBoxes];
  const labels: MapLabel[] = [];
  for (const markerBox of fixedBoxes) {
    const { marker, x, y } = markerBox;
    if (!marker.label || labels.length === MAX_LABEL_COUNT) continue;
    const labelSize = estimateLabelSize(marker.label, fontSize);
    const box = listLabelBoxes(markerBox, labelSize).find(
      (candidate) =>
        isInsideView(candidate, size) &&
        !occupiedBoxes.some((other) => other !== markerBox && isOverlapping(candidate, other)),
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

/** Labels overlap no fixed marker, no other label and none of `avoidedLines`. */
export function layOutMarkers(
  markers: MapMarker[],
  camera: MapCamera,
  size: MapSize,
  fontSize: number,
  avoidedLines: MapLine[] = [],
): { markers: MapMarker[]; labels: MapLabel[] } {
  const boxes = placeMarkers(markers, camera, size);
  const labels = placeLabels(boxes, sampleLines(avoidedLines, camera, size), size, fontSize);
  return { markers: boxes.map(({ marker }) => marker), labels };
}
