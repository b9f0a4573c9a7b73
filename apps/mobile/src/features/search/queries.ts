import { readData, type Schemas } from '../../api/client';
import { useApiQuery, type ApiQuery } from '../../api/useApiQuery';
import { roundPosition } from '../location/roundPosition';
import { useRiderLocation } from '../location/useRiderLocation';

const SEARCH_STALE_TIME_MS = 300_000;

/** With the rider's position known, their city's results come first. */
export function useSearchQuery(query: string): ApiQuery<Schemas['SearchResults']> {
  const { position } = useRiderLocation();
  const parameters = { query, ...(position && roundPosition(position, 'city')) };
  return useApiQuery({
    key: ['search', parameters],
    load: (api) => readData(api.GET('/search', { params: { query: parameters } })),
    staleTimeMs: SEARCH_STALE_TIME_MS,
    keepsPreviousData: true,
  });
}
