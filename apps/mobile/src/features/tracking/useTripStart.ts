import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../components/MessageBar';
import { useServices } from '../../services/services';
import { MINUTE_MS } from '../../time/time';
import { forecastLegs } from './forecast';
import { createProgress } from './progress';
import { getItemAt, type Trip } from './trip';
import { startTrip } from './tripActions';

// Location runs from the start of a trip, so it may not start long before it leaves.
const MAX_START_LEAD_MS = 120 * MINUTE_MS;

interface TripStart {
  /** `buildTrip` runs once location is allowed. It returns null if the rider is not on the route. */
  start: (buildTrip: (nowMs: number) => Trip | null | Promise<Trip | null>) => void;
  isStarting: boolean;
  isLocationDenied: boolean;
  dismissDenial: () => void;
}

function findStartProblem(trip: Trip): 'tooEarly' | 'tooLate' | null {
  const forecasts = forecastLegs(trip, createProgress(trip));
  if (getItemAt(forecasts, 0).departAtMs - trip.startedAtMs > MAX_START_LEAD_MS) return 'tooEarly';
  return getItemAt(forecasts, -1).arriveAtMs <= trip.startedAtMs ? 'tooLate' : null;
}

/** Asks for the permissions, then starts a trip in place of the active one. */
export function useTripStart(onStarted: () => void): TripStart {
  const { t } = useTranslation();
  const services = useServices();
  const [isStarting, setIsStarting] = useState(false);
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  const requestStart = async (buildTrip: Parameters<TripStart['start']>[0]): Promise<void> => {
    const { location, notifications, clock, haptics } = services;
    const isAllowed =
      (await location.getPermission()) !== 'blocked' &&
      (await location.requestPermission()) === 'granted';
    setIsLocationDenied(!isAllowed);
    if (!isAllowed) return;
    const trip = await buildTrip(clock.getNow());
    if (!trip) return showMessage({ text: t('tracking.start.offRoute') });
    const problem = findStartProblem(trip);
    if (problem) return showMessage({ text: t(`tracking.start.${problem}`) });
    await notifications.requestPermission();
    startTrip(services, trip);
    haptics.play('success');
    onStarted();
  };
  return {
    start(buildTrip) {
      if (isStarting) return;
      setIsStarting(true);
      requestStart(buildTrip)
        .catch(() => showMessage({ text: t('tracking.start.failed') }))
        .finally(() => setIsStarting(false));
    },
    isStarting,
    isLocationDenied,
    dismissDenial: () => setIsLocationDenied(false),
  };
}
