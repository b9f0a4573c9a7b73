import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../navigation/screens';

/** The first of `alerts` and a count of the rest; nothing if there is none. */
export function AlertSummary({ alerts }: { alerts: Schemas['Alert'][] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [alert, ...otherAlerts] = alerts;
  if (!alert) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone={alert.severity === 'suspended' ? 'error' : 'warning'}
      text={t(otherAlerts.length > 0 ? 'alerts.summaryWithMore' : 'alerts.summary', {
        operator: t(`common.operators.${alert.operator}`),
        title: alert.title,
        total: otherAlerts.length,
      })}
      action={{ label: t('alerts.view'), onPress: () => navigation.navigate('Alerts') }}
    />
  );
}
