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
      storage: createStorage(initialState, version),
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

/** Tests the top level: a field whose initial value is not null must keep its kind. */
function hasSameShape(state: object, initialState: object): boolean {
  const getKind = (value: unknown): string => (Array.isArray(value) ? 'array' : typeof value);
  return Object.entries(state).every(([field, value]) => {
    const initialValue: unknown = Reflect.get(initialState, field) ?? null;
    return initialValue === null || (value !== null && getKind(value) === getKind(initialValue));
  });
}

function createStorage<State extends object>(
  initialState: State,
  version: number,
): PersistStorage<State> {
  // After a failed read, a write would replace the stored data with the initial state.
  let hasReadFailed = false;

  function parseValue(text: string): StorageValue<State> | null {
    try {
      const value = JSON.parse(text) as Required<StorageValue<State>>;
      const isCurrent = value.version === version && hasSameShape(value.state, initialState);
      return isCurrent || value.version < version ? value : null;
    } catch {
      return null;
    }
  }

  return {
    async getItem(key) {
      const text = await AsyncStorage.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      });
      const value = text === null ? null : parseValue(text);
      // The next write replaces an unreadable value, so it is kept for recovery.
      if (text !== null && !value) await AsyncStorage.setItem(`${key}.corrupt`, text);
      return value;
    },
    async setItem(key, value) {
      if (hasReadFailed) return recordWriteFailure();
      await AsyncStorage.setItem(key, JSON.stringify(value)).catch(recordWriteFailure);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

function recordWriteFailure(): void {
  useWriteFailures.setState(({ count }) => ({ count: count + 1 }));
}
