import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import { useActiveAlerts } from './queries';

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const total = useActiveAlerts().length;
  return (
    <ListRow
      icon={TriangleAlert}
      title={t('alerts.title')}
      value={total > 0 ? t('alerts.activeCount', { total }) : undefined}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
