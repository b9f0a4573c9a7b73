import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { useAppNavigation } from '../../navigation/screens';
import { buildPlanTrip } from './buildTrip';
import { LocationDeniedSheet } from './LocationDenied';
import { useActiveTrip } from './store';
import { useTripStart } from './useTripStart';

export function StartTripButton({ plan }: { plan: Schemas['TripPlan'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTracking = (): void => navigation.navigate('Tracking');
  const { start, isStarting, isLocationDenied, dismissDenial } = useTripStart(openTracking);
  const { trip } = useActiveTrip();
  const isTracked = trip?.planId === plan.id;
  const startLabel = t(trip ? 'tracking.start.replace' : 'tracking.start.label');
  return (
    <>
      <ActionButton
        icon={Navigation}
        label={isTracked ? t('tracking.open') : startLabel}
        isDisabled={isStarting}
        onPress={isTracked ? openTracking : () => start((nowMs) => buildPlanTrip(plan, nowMs))}
        style={{ flex: 1 }}
      />
      {isLocationDenied && <LocationDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
