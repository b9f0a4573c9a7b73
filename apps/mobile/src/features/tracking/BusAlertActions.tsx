import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiClient, type ApiClient } from '../../api/client';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Named } from '../../i18n/names';
import { useServices } from '../../services/services';
import { loadBusRoute } from '../bus/queries';
import { loadVehicleUpdate, type PinUpdate } from '../liveMode/pinFeeds';
import { buildBusRide, getBusBadge, getBusHeadsign } from './buildTrip';
import { LocationDenied } from './LocationDenied';
import { PinRow } from './PinRow';
import type { BusCallKey, Trip } from './trip';
import { useTripStart } from './useTripStart';

async function loadBusPin(
  api: ApiClient,
  call: BusCallKey,
  nowMs: number,
): Promise<PinUpdate & { stop: Named }> {
  const route = await loadBusRoute(api, call.routeId);
  const direction = route.directions.find((item) => item.direction === call.direction);
  const stop = direction?.stops.find(({ stopId }) => stopId === call.stopId);
  if (!direction || !stop) throw new Error(`routeId=${call.routeId} has no stopId=${call.stopId}`);
  const vehicle = {
    badge: getBusBadge(route),
    colorHex: route.colorHex,
    headsign: getBusHeadsign(direction),
  };
  return { stop, ...(await loadVehicleUpdate(api, call, vehicle, nowMs)) };
}

interface Props extends Omit<BusCallKey, 'type'> {
  onDone: () => void;
  /** Offered when location is denied. */
  onSearch?: () => void;
}

/** It renders inside a sheet, where there is no navigation. */
export function BusAlertActions({ onDone, onSearch, ...callProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const api = useApiClient();
  const { start, isLocationDenied } = useTripStart(onDone);
  const call = { type: 'bus', ...callProps } as const;
  const buildRide = async (nowMs: number): Promise<Trip | null> => {
    const [route, position] = await Promise.all([
      loadBusRoute(api, call.routeId),
      location.getPosition(),
    ]);
    return buildBusRide(route, call, position, nowMs);
  };

  if (isLocationDenied) return <LocationDenied onClose={onDone} onSearch={onSearch} />;
  return (
    <Card isDivided>
      <PinRow
        target={call}
        load={(client, nowMs) => loadBusPin(client, call, nowMs)}
        title={t('tracking.bus.pin')}
        onDone={onDone}
      />
      <ListRow
        icon={BellRing}
        title={t('tracking.bus.getOff')}
        subtitle={t('tracking.bus.getOffHint')}
        trailing={false}
        onPress={() => start(buildRide)}
      />
    </Card>
  );
}
