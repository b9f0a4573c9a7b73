import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { SkeletonList } from '../../components/SkeletonList';
import { LocationPrompt } from './LocationPrompt';
import type { RiderLocation } from './useRiderLocation';

interface Props {
  location: RiderLocation;
  onSearch: () => void;
}

/** Stands in for a list that needs the rider's position, until there is one. */
export function PositionPlaceholder({ location, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const searchAction = { label: t('location.searchInstead'), onPress: onSearch };
  if (location.permission && location.permission !== 'granted') {
    return <LocationPrompt location={location} secondaryAction={searchAction} />;
  }
  if (!location.hasFailed) return <SkeletonList rowCount={4} />;
  return (
    <EmptyState
      icon={LocateOff}
      title={t('location.noFix.title')}
      body={t('location.noFix.body')}
      action={{ label: t('common.retry'), onPress: () => void location.retry() }}
      secondaryAction={searchAction}
    />
  );
}
