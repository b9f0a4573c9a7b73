import { buildCamera, toRoadPosition } from '../../../test/freewayBuilders';
import { isAboveAlertSpeed, listApproaches } from './cameraRules';

function isApproaching(camera, driverOverrides = {}) {
  const driver = { ...toRoadPosition(0), headingDeg: 0, level: 'surface', freewayDistanceM: 0 };
  return listApproaches([camera], { ...driver, ...driverOverrides }).length === 1;
}

test.each([
  [499, true],
  [501, false],
  [-200, false],
])('a camera %i m ahead applies: %s', (northM, expected) => {
  expect(isApproaching(buildCamera(northM))).toBe(expected);
});

test.each([
  [290, true],
  [310, false],
])('a camera 300 m ahead and %i m aside applies: %s', (eastM, expected) => {
  expect(isApproaching(buildCamera(300, toRoadPosition(300, eastM)))).toBe(expected);
});

test.each([
  [10, true],
  [175, false],
  [25, true],
  [26, false],
  [325, true],
  [324, false],
  [null, true],
])('at heading 355°, a camera for %s° applies: %s', (heading, expected) => {
  expect(isApproaching(buildCamera(300, { heading }), { headingDeg: 355 })).toBe(expected);
});

test.each([
  ['elevated', 'elevated', true],
  ['elevated', 'surface', false],
  ['surface', 'elevated', false],
  ['elevated', 'unknown', true],
  ['surface', 'tunnel', true],
  [null, 'elevated', true],
])('on level %s, a camera of level %s applies: %s', (level, cameraLevel, expected) => {
  expect(isApproaching(buildCamera(300, { level: cameraLevel }), { level })).toBe(expected);
});

test.each([
  [0, 20, true],
  [0, 21, false],
  [19, 40, false],
  [20, 40, true],
  [null, 100, true],
])('%s m from a freeway, a camera %i m from it applies: %s', (driverM, cameraM, expected) => {
  const camera = buildCamera(300, { freewayDistanceM: cameraM });

  expect(isApproaching(camera, { freewayDistanceM: driverM })).toBe(expected);
});

test.each([
  [80, false],
  [80.1, true],
  [null, false],
])('%s km/h is above the alert speed of a 90 km/h camera: %s', (speedKmh, expected) => {
  expect(isAboveAlertSpeed(buildCamera(0), speedKmh)).toBe(expected);
});
