import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { getName } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { formatClockTime, toMs } from '../../time/time';
import { loadVehicleUpdate } from '../liveMode/pinFeeds';
import { useNetworkQuery } from '../stations/queries';
import { buildTrainRide, getRouteBadge, getTrainCallKey } from './buildTrip';
import { LocationDeniedSheet } from './LocationDenied';
import { PinRow } from './PinRow';
import { traceTrainGeometry } from './trainGeometry';
import { useTripStart } from './useTripStart';

interface Props {
  train: Schemas['TrainDetail'];
  /** The stop from whose board the rider came. */
  stopIndex: number | undefined;
}

export function TrainAlertButton({ train, stopIndex }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lines = useNetworkQuery().data?.lines ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const { start, isLocationDenied, dismissDenial } = useTripStart(() =>
    navigation.navigate('Tracking'),
  );
  const close = (): void => setIsOpen(false);

  const upcomingStops = train.stops.filter(
    (stop) => !stop.hasPassed && stop.status !== 'cancelled',
  );
  const riderStop = upcomingStops.find((stop) => stop.stopIndex === stopIndex);
  const pinStop = riderStop ?? upcomingStops[0];
  const trainIndex = train.position?.stopIndex ?? 0;
  const alightingStops = upcomingStops.filter((stop) => stop.stopIndex > trainIndex);
  if (!pinStop) return null;

  const badge = getRouteBadge(train.route, train.trainNo);
  const vehicle = { badge, colorHex: train.route.colorHex, headsign: train.destination };
  const target = {
    ...getTrainCallKey(train, pinStop.stopIndex),
    scheduledAtMs: toMs(pinStop.scheduledTime),
  };
  const startRide = (toIndex: number): void => {
    // A rider who gets off at or before their own stop is already on board.
    const fromIndex = riderStop && riderStop.stopIndex < toIndex ? riderStop.stopIndex : trainIndex;
    const stops = train.stops.filter(
      (stop) => stop.stopIndex >= fromIndex && stop.stopIndex <= toIndex,
    );
    close();
    start((nowMs) =>
      buildTrainRide(train, { fromIndex, toIndex }, traceTrainGeometry(stops, lines), nowMs),
    );
  };
  return (
    <>
      <ActionButton
        variant="secondary"
        icon={BellRing}
        label={t('tracking.train.label')}
        onPress={() => setIsOpen(true)}
        style={{ flex: 1 }}
      />
      {isOpen && (
        <Sheet title={getName(t, badge)} onClose={close}>
          <Card>
            <PinRow
              target={target}
              load={async (api, nowMs) => ({
                stop: pinStop,
                ...(await loadVehicleUpdate(api, target, vehicle, nowMs)),
              })}
              title={t('tracking.train.pin', { stop: getName(t, pinStop) })}
              onDone={close}
            />
          </Card>
          {alightingStops.length > 0 && (
            <>
              <SectionHeader title={t('tracking.train.getOff')} />
              <Card isDivided>
                {alightingStops.map((stop) => (
                  <ListRow
                    key={stop.stopIndex}
                    title={getName(t, stop)}
                    value={formatClockTime(stop.estimatedArrivalTime ?? stop.scheduledArrivalTime)}
                    accessibilityLabel={t('tracking.train.getOffAt', { stop: getName(t, stop) })}
                    onPress={() => startRide(stop.stopIndex)}
                  />
                ))}
              </Card>
            </>
          )}
        </Sheet>
      )}
      {isLocationDenied && <LocationDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
