import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HistorySummary } from './record';
import { loadSummaries, useHistoryWrites } from './storage';

/** Reads from the device, offline too, and again after each write to the history. */
export function useHistoryQuery<Data>(
  key: string[],
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  const revision = useHistoryWrites((state) => state.revision);
  return useQuery({
    queryKey: ['history', ...key, revision],
    queryFn: load,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    placeholderData: keepPreviousData,
  });
}

export function useSummariesQuery(): UseQueryResult<HistorySummary[]> {
  return useHistoryQuery(['summaries'], loadSummaries);
}
