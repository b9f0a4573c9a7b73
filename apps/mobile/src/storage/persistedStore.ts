import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key is `daohang.<name>`. */
  name: string;
  version: number;
  initialState: State;
  /** Converts state that an earlier version stored. Required from version 2 on. */
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const stores: { hydrate: () => Promise<void> | void; reset: () => void }[] = [];

/** Counts failed writes, so that the app can tell the rider. */
export const useWriteFailures = create(() => ({ count: 0 }));

/** A store of plain data. Its actions are functions beside it that call `setState`. */
export function createPersistedStore<State extends object>({
  name,
  version,
  initialState,
  migrate,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `daohang.${name}`,
      version,
      migrate,
      storage: createStorage<State>(),
      skipHydration: true,
    }),
  );
  stores.push({
    hydrate: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Loads every store. Nothing may write to a store before this resolves. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(stores.map(async ({ hydrate }) => hydrate()));
}

/** Returns every store to the state of a fresh install. */
export function resetStores(): void {
  stores.forEach(({ reset }) => reset());
}

function createStorage<State>(): PersistStorage<State> {
  return {
    async getItem(key) {
      const text = await AsyncStorage.getItem(key);
      try {
        return JSON.parse(text ?? 'null') as StorageValue<State> | null;
      } catch {
        // The next write replaces the unreadable value, so it is kept for recovery.
        await AsyncStorage.setItem(`${key}.corrupt`, text ?? '');
        return null;
      }
    },
    setItem: (key, value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() =>
        useWriteFailures.setState(({ count }) => ({ count: count + 1 })),
      ),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
