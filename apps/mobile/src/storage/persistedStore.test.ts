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

test.each([
  ['a wrong type', '{"state":{"count":"three"},"version":1}'],
  ['a newer version', '{"state":{"count":3},"version":2}'],
  ['no state', '[]'],
])('a value with %s is set aside', async (name, text) => {
  await AsyncStorage.setItem(`daohang.${name}`, text);
  const store = createCounter(name);

  await hydrateStores();

  expect([store.getState().count, await AsyncStorage.getItem(`daohang.${name}.corrupt`)]).toEqual([
    0,
    text,
  ]);
});

test('a value that could not be read is not overwritten', async () => {
  const text = '{"state":{"count":3},"version":1}';
  await AsyncStorage.setItem('daohang.locked', text);
  const store = createCounter('locked');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await store.persist.rehydrate();
  await store.setState({ count: 1 });

  expect(await AsyncStorage.getItem('daohang.locked')).toBe(text);
});
