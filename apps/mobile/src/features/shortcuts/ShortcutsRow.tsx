import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import { useShortcuts } from './store';

export function ShortcutsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortcutCount = useShortcuts(({ shortcuts }) => shortcuts.length);
  return (
    <ListRow
      icon={Mic}
      title={t('shortcuts.title')}
      value={shortcutCount > 0 ? String(shortcutCount) : t('shortcuts.none')}
      onPress={() => navigation.navigate('Shortcuts')}
    />
  );
}
