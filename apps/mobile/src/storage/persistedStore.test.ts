import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore, hydrateStores, useWriteFailures } from './persistedStore';

const createCounter = (name) =>
  createPersistedStore({ name, version: 1, initialState: { count: 0 } });

test('stored state is restored', async () => {
  await AsyncStorage.setItem('daohang.restored', '{"state":{"count":3},"version":1}');
  const store = createCounter('restored');

  await hydrateStores();

  expect(store.getState()).toEqual({ count: 3 });
});

test('an unreadable value is kept for recovery', async () => {
  await AsyncStorage.setItem('daohang.broken', '{"state":');
  createCounter('broken');

  await hydrateStores();

  expect(await AsyncStorage.getItem('daohang.broken.corrupt')).toBe('{"state":');
});

test('a failed write is reported', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await createCounter('full').setState({ count: 1 });

  expect(useWriteFailures.getState().count).toBe(1);
});
