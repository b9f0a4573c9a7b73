import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { ApiError } from './client';

export const CACHE_LIFETIME_MS = 7 * 24 * 3600_000;
// Android cannot read back a value over about 2 MB, and a Chinese character takes three bytes.
const MAX_PERSISTED_LENGTH = 1_200_000;
const RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failureCount, error) =>
          failureCount < RETRY_COUNT && !(error instanceof ApiError && error.status < 500),
      },
      hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
    },
  });
}

/** Keeps the most recently updated queries that fit in one stored value. */
export function serializeCache(client: PersistedClient): string {
  let length = 0;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // A failed refresh must not be restored as an error in place of its last good data.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => (length += JSON.stringify(query).length) <= MAX_PERSISTED_LENGTH);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'daohang.queryCache',
      serialize: serializeCache,
    }),
    maxAge: CACHE_LIFETIME_MS,
    // Another release can expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
