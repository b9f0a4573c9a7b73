import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useServices } from '../services/services';
import { useApiClient, type ApiClient } from './client';
import { CACHE_LIFETIME_MS } from './queryClient';

export const LIVE_REFRESH_INTERVAL_MS = 20_000;

/** Describes one request. Features export functions that return these. */
export interface ApiQueryOptions<Data> {
  key: QueryKey;
  load: (api: ApiClient) => Promise<Data>;
  /** Polls at this interval while the screen is focused and the app is in the foreground. */
  refreshIntervalMs?: number;
  staleTimeMs?: number;
  /** Keeps the response on the device, to show at once on launch and offline. */
  isPersisted?: boolean;
  isEnabled?: boolean;
  /** Shows the previous key's response while this one loads. */
  keepsPreviousData?: boolean;
}

/** What the cache holds for a key. */
export interface CachedResponse<Data> {
  data: Data;
  /** By the app's clock. */
  receivedAtMs: number;
}

export interface ApiQuery<Data> extends Partial<CachedResponse<Data>> {
  /** The last request's failure; `data` can still hold an earlier response. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

export function useApiQuery<Data>(options: ApiQueryOptions<Data>): ApiQuery<Data> {
  const { clock } = useServices();
  const api = useApiClient();
  const { data, error, refetch } = useQuery<CachedResponse<Data>>({
    queryKey: options.key,
    queryFn: async () => ({ data: await options.load(api), receivedAtMs: clock.getNow() }),
    refetchInterval: options.refreshIntervalMs,
    enabled: options.isEnabled,
    subscribed: useIsFocused(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    ...(options.staleTimeMs !== undefined && { staleTime: options.staleTimeMs }),
    ...(options.isPersisted && { gcTime: CACHE_LIFETIME_MS, meta: { isPersisted: true } }),
  });
  return { ...data, error, refresh: refetch };
}
