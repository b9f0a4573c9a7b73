import { findListIndex } from './columnRules';

test.each([
  [['Home'], 0],
  [['Home', 'RailBoard'], 0],
  [['Home', 'RailBoard', 'TrainDetail'], 1],
  [['Home', 'RailBoard', 'TrainDetail', 'RailBoard'], 1],
  [['Home', 'Search'], 1],
  [['Home', 'Search', 'RailBoard'], 1],
  [['Map'], -1],
  [['Map', 'RailBoard'], 1],
])('the list column of %j is index %i', (screenNames, expectedIndex) => {
  expect(findListIndex(screenNames)).toBe(expectedIndex);
});
