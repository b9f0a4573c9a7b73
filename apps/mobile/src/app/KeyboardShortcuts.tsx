import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { TabParamList } from '../navigation/screens';
import { useServices } from '../services/services';
import { TABS } from './routes';

/** ⌘F opens Search and ⌘1–5 switch tabs. */
export function KeyboardShortcuts(): ReactElement {
  const { CommandKeyListener } = useServices();
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const handleKey = (key: string): boolean => {
    const tab = TABS[Number(key) - 1];
    if (tab) navigation.navigate(tab.name);
    if (key === 'f')
      navigation.navigate('HomeTab', { screen: 'Search', pop: true, initial: false });
    return tab !== undefined || key === 'f';
  };
  return <CommandKeyListener onKey={handleKey} />;
}
