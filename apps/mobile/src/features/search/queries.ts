import { readData, type Schemas } from '../../api/client';
import { useApiQuery, type ApiQuery } from '../../api/useApiQuery';

const SEARCH_STALE_TIME_MS = 300_000;

export function useSearchQuery(query: string): ApiQuery<Schemas['SearchResults']> {
  return useApiQuery({
    key: ['search', query],
    load: (api) => readData(api.GET('/search', { params: { query: { query } } })),
    staleTimeMs: SEARCH_STALE_TIME_MS,
    keepsPreviousData: true,
  });
}
