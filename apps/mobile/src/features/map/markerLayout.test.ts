import fc from 'fast-check';

import { buildMarker } from '../../../test/mapBuilders';
import { createProjection, getPositionAt } from '../../geo/camera';
import type { MapMarker } from '../../services/map';
import { clusterMarkers } from './clusters';
import { findNearestLine, findNearestPosition } from './hitTest';
import { layOutMarkers } from './markerLayout';

const CAMERA = { lat: 25, lon: 121.5, zoom: 15 };
const SIZE = { width: 400, height: 800 };

const placeAt = (id: string, x: number, y: number, overrides: Partial<MapMarker> = {}) =>
  buildMarker(id, { ...getPositionAt(CAMERA, { x, y }), ...overrides });
const listIds = (markers: MapMarker[]) =>
  layOutMarkers(markers, CAMERA, SIZE, 12).markers.map(({ id }) => id);
const buildLine = (id: string, y: number) => ({
  id,
  colorHex: '#000000',
  coordinates: [-150, 150]
    .map((x) => getPositionAt(CAMERA, { x, y }))
    .map(({ lon, lat }) => [lon, lat]),
});
const GRID = Array.from({ length: 800 }, (_, index) =>
  placeAt(String(index), (index % 20) * 20 - 190, Math.floor(index / 20) * 20 - 390),
);

test('a marker far outside the view is dropped', () => {
  expect(listIds([placeAt('inside', 0, 0), placeAt('outside', 300, 0)])).toEqual(['inside']);
});

test('markers and labels together number at most 300', () => {
  const markers = GRID.map((marker) => ({ ...marker, label: 'A' }));

  const layout = layOutMarkers(markers, CAMERA, SIZE, 12);

  expect(layout.markers.length + layout.labels.length).toBeLessThanOrEqual(300);
});

test('the selected marker is kept when the limit is reached', () => {
  expect(listIds([...GRID, placeAt('selected', 0, 0, { isSelected: true })])).toContain('selected');
});

test('a marker within its clearance of an earlier one is hidden', () => {
  const markers = [0, 29, 31].map((x) => placeAt(`x${x}`, x, 0, { clearance: 30 }));

  expect(listIds(markers)).toEqual(['x0', 'x31']);
});

test('a moving marker is not hidden by a fixed one', () => {
  const train = placeAt('train', 0, 0, { clearance: 30, isMoving: true });

  expect(listIds([placeAt('station', 0, 0), train])).toEqual(['station', 'train']);
});

test('labels never overlap', () => {
  const offset = fc.integer({ min: -100, max: 100 });
  const entry = fc.tuple(offset, offset, fc.constantFrom('臺北', '南港展覽館', 'Ximen'));
  const project = createProjection(CAMERA);
  fc.assert(
    fc.property(fc.array(entry, { minLength: 5, maxLength: 30 }), (entries) => {
      const markers = entries.map(([x, y, label], index) => placeAt(`${index}`, x, y, { label }));
      const boxes = layOutMarkers(markers, CAMERA, SIZE, 12).labels.map((label) => {
        const [left, top] = [project(label).x + label.left, project(label).y + label.top];
        // Offsets are rounded to whole points.
        return { left, top, right: left + label.width - 1, bottom: top + label.height - 1 };
      });
      const overlaps = boxes.flatMap((a, index) =>
        boxes
          .slice(0, index)
          .filter(
            (b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
          ),
      );
      expect(overlaps).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a label moves above a horizontal line that it must avoid', () => {
  const markers = [placeAt('station', 0, 0, { label: 'Ximen' })];

  const { labels } = layOutMarkers(markers, CAMERA, SIZE, 12, [buildLine('line', 0)]);

  expect(labels[0]?.top).toBeLessThan(-16);
});

test('a touch selects the nearest marker', () => {
  const markers = [placeAt('far', 15, 0), placeAt('near', -10, 0)];

  expect(findNearestPosition(markers, CAMERA, CAMERA.zoom)?.id).toBe('near');
});

test.each([
  [21, 'line'],
  [23, undefined],
])('a touch %d points from a line selects %s', (distance, expectedId) => {
  expect(findNearestLine([buildLine('line', distance)], CAMERA, CAMERA.zoom)?.id).toBe(expectedId);
});

test('close markers form a cluster and a distant one stays single', () => {
  const markers = [placeAt('a', 0, 0), placeAt('b', 10, 0), placeAt('c', 100, 0)];

  const { singles, clusters } = clusterMarkers(markers, CAMERA.zoom);

  expect([singles.length, clusters[0]?.members.length]).toEqual([1, 2]);
});

test('nothing is clustered at the maximum zoom', () => {
  expect(clusterMarkers([buildMarker('a'), buildMarker('b')], 18).clusters).toEqual([]);
});
