import type { ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { useCurrentMinute } from '../../time/useClockValue';
import { BookButton } from '../booking/BookButton';
import { TrainAlertButton } from '../tracking/TrainAlertButton';
import { getExpectedTime } from './calls';
import { findCountdownStop, findRemainingRide, type Train } from './trainProgress';

interface Props {
  train: Train;
  riderStopIndex: number | undefined;
  destinationId: string | undefined;
}

/** Renders nothing once the train has arrived or if it is cancelled. */
export function TrainActions({ train, riderStopIndex, destinationId }: Props): ReactElement | null {
  const nowMs = useCurrentMinute();
  if (train.phase === 'cancelled' || !findCountdownStop(train, riderStopIndex, nowMs)) return null;
  const ride = findRemainingRide(train, riderStopIndex, destinationId, nowMs);
  return (
    <BottomBar>
      <TrainAlertButton train={train} stopIndex={riderStopIndex} />
      {ride && (
        <BookButton
          operator={train.operator}
          trainNo={train.trainNo}
          serviceDate={train.serviceDate}
          routeId={train.route.id}
          originStopId={ride.origin.stopId}
          destinationStopId={ride.destination.stopId}
          departureTime={getExpectedTime(ride.origin)}
        />
      )}
    </BottomBar>
  );
}
