import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { createApiClient, getErrorCode } from '../../api/client';
import type { Services } from '../../services/services';
import type { WidgetBoard } from '../../services/system';
import { createPersistedStore } from '../../storage/persistedStore';
import { useFavorites } from '../favorites/store';
import { getTranslator } from '../settings/getTranslator';
import { useSettings } from '../settings/store';
import { buildEmptyBoard, loadBoard } from './loadBoard';

// Each board costs a request on every refresh.
const MAX_BOARD_COUNT = 6;

/** What the widgets show now. A board stays in use while its request fails. */
const useWidgetBoards = createPersistedStore<{ boards: WidgetBoard[] }>({
  name: 'widgetBoards',
  version: 1,
  initialState: { boards: [] },
});

function loadBoards(services: Services): Promise<WidgetBoard[]> {
  const t = getTranslator();
  const api = createApiClient(services);
  const favorites = useFavorites
    .getState()
    .favorites.filter((favorite) => favorite.type !== 'bike');
  return Promise.all(
    favorites.slice(0, MAX_BOARD_COUNT).map((favorite) =>
      loadBoard(t, api, favorite, services.clock.getNow()).catch((error: unknown) => {
        const emptyBoard = buildEmptyBoard(t, favorite);
        if (getErrorCode(error) === 'notFound')
          return { ...emptyBoard, updatedText: t('widgets.notServed') };
        return useWidgetBoards.getState().boards.find(({ id }) => id === favorite.id) ?? emptyBoard;
      }),
    ),
  );
}

/** Keeps the home-screen widgets current. Returns the function that stops it. */
export function startWidgetSync(services: Services): () => void {
  const { widgets, clock } = services;
  if (!widgets) return () => undefined;

  let latestRefreshId = 0;
  const refreshWidgets = async (): Promise<void> => {
    const refreshId = ++latestRefreshId;
    const boards = await loadBoards(services);
    if (refreshId !== latestRefreshId) return;
    useWidgetBoards.setState({ boards });
    const emptyText = getTranslator()(
      boards.length > 0 ? 'widgets.noDepartures' : 'widgets.noFavorites',
    );
    widgets.update({ boards, emptyText, emptyUrl: Linking.createURL('favorites') }, clock.getNow());
  };

  void refreshWidgets();
  widgets.setBackgroundRefresh(refreshWidgets);
  const unsubscribeFavorites = useFavorites.subscribe(() => void refreshWidgets());
  const unsubscribeSettings = useSettings.subscribe(({ language }, previous) => {
    if (language !== previous.language) void refreshWidgets();
  });
  // The rider sees the widgets right after leaving the app.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') void refreshWidgets();
  });
  return () => {
    unsubscribeFavorites();
    unsubscribeSettings();
    subscription.remove();
  };
}
