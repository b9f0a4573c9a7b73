import { createPersistedStore } from '../../storage/persistedStore';
import type { StationSummary } from '../stations/StationRow';

const MAX_RECENT_COUNT = 6;

export const useRecentSearches = createPersistedStore<{ stations: StationSummary[] }>({
  name: 'recentSearches',
  version: 1,
  initialState: { stations: [] },
});

export function addRecentStation({ stopId, operator, nameZh, nameEn }: StationSummary): void {
  useRecentSearches.setState(({ stations }) => ({
    stations: [
      { stopId, operator, nameZh, nameEn },
      ...stations.filter((station) => station.stopId !== stopId),
    ].slice(0, MAX_RECENT_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ stations: [] });
}
