import { buildMapTrain } from '../../../test/mapBuilders';
import { interpolatePath } from './trains';

const PATH = [
  [122, 24],
  [122, 25],
];

test.each([
  [0, { lon: 121, lat: 24 }],
  [0.5, { lon: 121.5, lat: 24 }],
  [1.5, { lon: 122, lat: 24.5 }],
  [9, { lon: 122, lat: 25 }],
])('after %d steps a train is at %j', (progress, expected) => {
  const train = buildMapTrain({ lon: 121, lat: 24, path: PATH });

  expect(interpolatePath(train, progress)).toEqual(expected);
});

test('a train without a path stays at its position', () => {
  expect(interpolatePath(buildMapTrain({ lon: 121, lat: 24 }), 2.5)).toEqual({ lon: 121, lat: 24 });
});
