import { serializeCache } from './queryClient';

test('the oldest responses are dropped when the cache outgrows one stored value', () => {
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({
    state: { dataUpdatedAt, data: 'x'.repeat(500_000) },
  }));

  const stored = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(stored.clientState.queries.map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
});
