import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { RiderLocation } from './useRiderLocation';

/** Offers to allow location; renders nothing once it is allowed. */
export function LocationPrompt({ location }: { location: RiderLocation }): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = location;
  if (permission === undefined || permission === 'granted') return null;
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('location.title')}
      body={t('location.body')}
      action={{
        label: t(permission === 'blocked' ? 'location.openSettings' : 'location.allow'),
        onPress: () => void requestPermission(),
      }}
    />
  );
}
