import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/screens';
import { useShortcuts } from './store';

interface Props {
  defaultName: string;
  path: string;
}

export function SaveShortcutButton({ defaultName, path }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saved = useShortcuts(({ shortcuts }) => shortcuts.find((other) => other.path === path));
  return (
    <IconButton
      icon={Mic}
      color={saved && 'primary'}
      label={t(saved ? 'shortcuts.edit' : 'shortcuts.create')}
      onPress={() => navigation.push('ShortcutEditor', saved ?? { name: defaultName, path })}
    />
  );
}
