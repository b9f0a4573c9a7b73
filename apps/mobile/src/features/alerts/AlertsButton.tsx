import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { joinPhrases } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { useActiveAlerts } from './queries';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const total = useActiveAlerts().length;
  return (
    <IconButton
      icon={total > 0 ? BellRing : Bell}
      color={total > 0 ? 'tertiary' : 'onSurface'}
      label={joinPhrases(t, [t('alerts.title'), total > 0 && t('alerts.activeCount', { total })])}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
