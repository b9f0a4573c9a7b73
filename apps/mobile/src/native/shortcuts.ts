import * as AppIntents from 'expo-app-intents';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { SystemShortcuts } from '../services/system';

const IOS_QUICK_ACTION_LIMIT = 4;
// Android counts the entries of shortcuts.xml against the same limit, and throws above it.
const ANDROID_STATIC_SHORTCUT_COUNT = 4;

function getQuickActionLimit(): number {
  if (Platform.OS === 'ios') return IOS_QUICK_ACTION_LIMIT;
  return Math.max((QuickActions.maxCount ?? 0) - ANDROID_STATIC_SHORTCUT_COUNT, 0);
}

/** The catalog kinds and the `path` parameter are shared with the Swift files in app-intents/. */
export function createNativeShortcuts(): SystemShortcuts {
  let launchAction = QuickActions.initial;
  return {
    acceptsStations: AppIntents.isAvailable(),
    setStations: (stations) =>
      AppIntents.setEntityCatalogAsync(
        'station',
        stations.map(({ path, name, operatorName, synonyms, favoritePath }) => ({
          id: path,
          title: name,
          subtitle: operatorName,
          synonyms,
          ...(favoritePath && { metadata: { favoritePath } }),
        })),
      ),
    async setShortcuts(shortcuts) {
      const entities = shortcuts.map(({ path, name }) => ({ id: path, title: name }));
      await Promise.all([
        AppIntents.setEntityCatalogAsync('commute', entities),
        QuickActions.setItems(entities.slice(0, getQuickActionLimit())),
      ]);
    },
    subscribe(listener) {
      // The queue outlives the process, so it is cleared to keep an invocation from repeating.
      const openLatestIntent = async (): Promise<void> => {
        const path = (await AppIntents.getPendingInvocationsAsync()).at(-1)?.params.path;
        await AppIntents.clearPendingInvocationsAsync();
        if (typeof path === 'string') listener(path);
      };
      const subscriptions = [
        AppIntents.addAppIntentListener(() => void openLatestIntent()),
        QuickActions.addListener(({ id }) => listener(id)),
      ];
      void openLatestIntent();
      if (launchAction) listener(launchAction.id);
      launchAction = undefined;
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
