import Bus from 'lucide-react-native/icons/bus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { joinDetails, joinPhrases, pickText } from '../../i18n/names';
import { formatEndpoints, getCityName, getRouteNumber, type BusRouteSummary } from './busText';
import { isLongRouteLabel, RouteBadge } from './RouteBadge';

interface Props {
  route: BusRouteSummary;
  /** Replaces the route's city or operator. */
  subtitle?: string;
  onPress: () => void;
}

export function BusRouteRow({ route, subtitle, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const number = getRouteNumber(t, route);
  const endpoints = formatEndpoints(t, route);
  const provider = route.isCoach
    ? pickText(t, route.operator, route.operatorEn)
    : getCityName(t, route);
  const details = subtitle ?? joinDetails(t, [provider, route.isLoop && t('bus.loop')]);
  if (isLongRouteLabel(number)) {
    return (
      <ListRow
        icon={Bus}
        title={number}
        subtitle={joinDetails(t, [endpoints, details])}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<RouteBadge label={number} />}
      title={endpoints}
      subtitle={details}
      accessibilityLabel={joinPhrases(t, [number, endpoints, details])}
      onPress={onPress}
    />
  );
}
