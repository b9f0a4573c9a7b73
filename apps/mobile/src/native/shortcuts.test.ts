import '../../test/libraryMocks/system';

import * as AppIntents from 'expo-app-intents';
import * as QuickActions from 'expo-quick-actions';

import { createNativeShortcuts } from './shortcuts';

beforeEach(() => jest.clearAllMocks());

async function subscribeToShortcuts(shortcuts = createNativeShortcuts()) {
  const listener = jest.fn();
  shortcuts.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

test('Siri gets each shortcut, identified by its path', async () => {
  await createNativeShortcuts().setShortcuts([{ name: 'Work', path: 'bikes/1' }]);

  expect(AppIntents.setEntityCatalogAsync).toHaveBeenCalledWith('commute', [
    { id: 'bikes/1', title: 'Work' },
  ]);
});

test('the launcher gets no more shortcuts than it accepts', async () => {
  const shortcuts = [...'abcdef'].map((name) => ({ name, path: `bikes/${name}` }));

  await createNativeShortcuts().setShortcuts(shortcuts);

  const [items] = jest.mocked(QuickActions.setItems).mock.lastCall;
  expect(items.map(({ title }) => title)).toEqual(['a', 'b', 'c', 'd']);
});

test('a favourite station carries its path for the departures intent', async () => {
  await createNativeShortcuts().setStations([
    { name: 'Taipei', path: 'a', operatorName: 'TRA', synonyms: ['台北'], favoritePath: 'a?b' },
  ]);

  expect(AppIntents.setEntityCatalogAsync).toHaveBeenCalledWith('station', [
    {
      id: 'a',
      title: 'Taipei',
      subtitle: 'TRA',
      synonyms: ['台北'],
      metadata: { favoritePath: 'a?b' },
    },
  ]);
});

test('of the intents queued before launch only the latest opens', async () => {
  jest
    .mocked(AppIntents.getPendingInvocationsAsync)
    .mockResolvedValueOnce([{ params: { path: 'nearby' } }, { params: { path: 'bikes' } }]);

  const listener = await subscribeToShortcuts();

  expect(listener.mock.calls).toEqual([['bikes']]);
  expect(AppIntents.clearPendingInvocationsAsync).toHaveBeenCalledTimes(1);
});

test('a launcher shortcut opens while the app runs', async () => {
  const listener = await subscribeToShortcuts();

  jest.mocked(QuickActions.addListener).mock.lastCall[0]({ id: 'bikes/1', title: 'Work' });

  expect(listener.mock.calls).toEqual([['bikes/1']]);
});

test('the shortcut that launched the app opens only once', async () => {
  const initial = jest.replaceProperty(QuickActions, 'initial', { id: 'bikes/1', title: 'Work' });
  const shortcuts = createNativeShortcuts();
  initial.restore();

  expect((await subscribeToShortcuts(shortcuts)).mock.calls).toEqual([['bikes/1']]);
  expect((await subscribeToShortcuts(shortcuts)).mock.calls).toEqual([]);
});
