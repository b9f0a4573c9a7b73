import {
  createProjection,
  fitCamera,
  getPositionAt,
  getViewBounds,
  getZoomForSpan,
  panCamera,
  zoomCamera,
} from './camera';

const CAMERA = { lat: 25, lon: 121.5, zoom: 12 };
const SIZE = { width: 400, height: 800 };

test('getPositionAt inverts the projection', () => {
  const offset = createProjection(CAMERA)(getPositionAt(CAMERA, { x: 120, y: -80 }));

  expect(offset).toEqual({ x: expect.closeTo(120), y: expect.closeTo(-80) });
});

test('zooming keeps the focal position in place', () => {
  const focalOffset = { x: 100, y: 200 };

  const zoomed = zoomCamera(CAMERA, 4, focalOffset);

  expect(createProjection(zoomed)(getPositionAt(CAMERA, focalOffset))).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(200),
  });
});

test('zooming stops at the maximum level', () => {
  expect(zoomCamera(CAMERA, 1e6, { x: 0, y: 0 }).zoom).toBe(18);
});

test('panning stops at the edge of the map area', () => {
  expect(panCamera(CAMERA, { x: 1e5, y: 0 }).lon).toBe(123);
});

test('a fitted camera keeps the bounds below the top inset', () => {
  const camera = fitCamera({ south: 22, west: 121, north: 25, east: 121.1 }, SIZE, 100, 0);

  expect(createProjection(camera)({ lat: 25, lon: 121 }).y).toBeCloseTo(-400 + 100 + 32);
});

test('a single position is fitted at street level', () => {
  expect(fitCamera({ south: 25, west: 121, north: 25, east: 121 }, SIZE, 0, 0).zoom).toBe(16);
});

test('the zoom level is recovered from the view bounds', () => {
  const { west, east } = getViewBounds(CAMERA, SIZE);

  expect(getZoomForSpan(east - west, SIZE.width)).toBeCloseTo(12);
});
