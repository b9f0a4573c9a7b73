import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../navigation/screens';
import { useIsDriving } from './useIsDriving';

/** The way back to driving mode from Home; nothing while it is off. */
export function DrivingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useIsDriving()) return null;
  return (
    <Banner
      icon={Navigation}
      tone="primary"
      text={t('freeway.driving.isOn')}
      action={{ label: t('freeway.driving.open'), onPress: () => navigation.navigate('Freeway') }}
    />
  );
}
