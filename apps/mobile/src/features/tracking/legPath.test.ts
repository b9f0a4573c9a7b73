import { buildBusRoute } from '../../../test/busBuilders';
import { buildNetwork } from '../../../test/builders';
import { buildTrain } from '../../../test/railBuilders';
import { buildBusRide } from './buildTrip';
import { attachPaths } from './legPath';
import { traceTrainGeometry } from './trainGeometry';

test('a path follows the geometry round a corner', () => {
  const stops = [
    { lat: 25, lon: 121 },
    { lat: 25.01, lon: 121.01 },
  ];

  const [, end] = attachPaths(stops, [
    [121, 25],
    [121, 25.01],
    [121.01, 25.01],
  ]);

  expect(end?.path.slice(0, 2)).toEqual([
    [121, 25],
    [121, 25.01],
  ]);
  expect(end?.pathLengthM).toBeCloseTo(2120, -1);
});

test('a stop that the route passes twice is cut at its first passing', () => {
  const stops = [25, 25.002, 25.02, 25.002].map((lat) => ({ lat, lon: 121.0001 }));

  const paths = attachPaths(stops, [
    [121, 25],
    [121, 25.02],
    [121.0001, 25.02],
    [121.0001, 25],
  ]);

  expect(paths.map(({ pathLengthM }) => Math.round(pathLengthM / 100))).toEqual([0, 2, 20, 20]);
});

test('a train against the direction of its line follows the line backwards', () => {
  const [, taipei, hsinchu] = buildTrain().stops;
  const stops = [
    { ...hsinchu!, stationId: '1210', lat: 24.802, lon: 120.972 },
    { ...taipei!, lat: 25.0478, lon: 121.5171 },
  ];
  const line = {
    ...buildNetwork().lines[0]!,
    geometry: [
      [121.5171, 25.0478],
      [121.2, 25],
      [120.972, 24.802],
    ],
  };

  const longitudes = traceTrainGeometry(stops, [line]).map(([lon]) => lon!.toFixed(1));

  expect([...new Set(longitudes)]).toEqual(['121.0', '121.2', '121.5']);
});

describe('a bus ride to Taipei Main', () => {
  const call = { direction: 0, stopId: 'BUS:TPE3', patternId: 'xizang' };

  test('starts at the stop nearest to the rider', () => {
    const trip = buildBusRide(buildBusRoute(), call, { lat: 25.031, lon: 121.5175 }, 0);

    expect(trip?.legs[0]?.stops.map(({ stopId }) => stopId)).toEqual([
      'BUS:TPE1',
      'BUS:TPE2',
      'BUS:TPE3',
    ]);
  });

  test('cannot start far from the route', () => {
    expect(buildBusRide(buildBusRoute(), call, { lat: 24, lon: 121 }, 0)).toBeNull();
  });
});
