import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { ScreenName, TabName, TabParamList } from '../navigation/screens';
import { SCREENS, TABS } from './routes';

/** A link to a tab's first screen opens that tab. Any other opens on top of Home. */
function getLinkedTab(screenName: ScreenName): TabName {
  return TABS.find((tab) => tab.rootScreen === screenName)?.name ?? 'HomeTab';
}

export function createLinking(): LinkingOptions<TabParamList> {
  const tabConfigs = TABS.map((tab) => {
    const screens = SCREENS.filter(
      ({ name, path }) => path !== undefined && getLinkedTab(name) === tab.name,
    );
    const paths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));
    return [tab.name, { initialRouteName: tab.rootScreen, screens: paths }] as const;
  });
  return {
    prefixes: [Linking.createURL('/')],
    config: { screens: Object.fromEntries(tabConfigs) },
  };
}
