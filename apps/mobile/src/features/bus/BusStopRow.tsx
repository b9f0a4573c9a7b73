import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ListRow } from '../../components/ListRow';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails, pickText } from '../../i18n/names';
import { formatStopLocation } from './busText';

const MAX_LISTED_ROUTE_COUNT = 4;

interface Props {
  stop: Schemas['BusStopSummary'];
  distanceM?: number;
  onPress: () => void;
}

function formatRouteNumbers(numbers: string[]): string {
  const listed = numbers.slice(0, MAX_LISTED_ROUTE_COUNT).join(', ');
  const otherCount = numbers.length - MAX_LISTED_ROUTE_COUNT;
  return otherCount > 0 ? `${listed} +${otherCount}` : listed;
}

export function BusStopRow({ stop, distanceM, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={BusFront}
      title={getName(t, stop)}
      subtitle={joinDetails(t, [
        distanceM !== undefined && formatDistance(t, distanceM),
        formatStopLocation(t, stop),
        pickText(t, formatRouteNumbers(stop.routeNumbers), formatRouteNumbers(stop.routeNumbersEn)),
      ])}
      onPress={onPress}
    />
  );
}
