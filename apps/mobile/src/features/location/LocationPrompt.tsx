import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import type { RiderLocation } from './useRiderLocation';

interface Props extends Pick<EmptyStateProps, 'secondaryAction'> {
  location: RiderLocation;
}

/** Offers to allow location; renders nothing once it is allowed. */
export function LocationPrompt({ location, secondaryAction }: Props): ReactElement | null {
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
      secondaryAction={secondaryAction}
    />
  );
}
