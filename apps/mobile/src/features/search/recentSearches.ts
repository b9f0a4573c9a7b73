import { createPersistedStore } from '../../storage/persistedStore';
import { getResultKey, type ResultKind, type SearchResult } from './searchResult';

const MAX_STORED_COUNT = 30;

export const useRecentSearches = createPersistedStore<{ results: SearchResult[] }>({
  name: 'recentSearches',
  version: 1,
  initialState: { results: [] },
});

export function addRecentSearch(result: SearchResult): void {
  useRecentSearches.setState(({ results }) => ({
    results: [
      result,
      ...results.filter((other) => getResultKey(other) !== getResultKey(result)),
    ].slice(0, MAX_STORED_COUNT),
  }));
}

export function clearRecentSearches(kinds: readonly ResultKind[]): void {
  useRecentSearches.setState(({ results }) => ({
    results: results.filter(({ kind }) => !kinds.includes(kind)),
  }));
}
