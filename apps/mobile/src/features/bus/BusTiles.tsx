/** The cards of bus favourites on Home. */
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { getName, joinDetails } from '../../i18n/names';
import { FavoriteTile } from '../favorites/FavoriteTile';
import type { BusStopTarget, RouteTarget } from '../favorites/store';
import { useRiderLocation } from '../location/useRiderLocation';
import { getArrivalKey } from './BusArrivalRow';
import { BusStatusLabel } from './BusStatusLabel';
import { formatDirection, getRouteNumber } from './busText';
import {
  createNotServedError,
  selectRouteDepartures,
  selectStopDepartures,
} from './favoriteDepartures';
import { useBusEstimatesQuery, useBusRouteQuery, useBusStopQuery } from './queries';
import { useBusStatus } from './useBusStatus';

const MAX_LATER_ARRIVAL_COUNT = 2;

interface Props<Target> {
  target: Target;
  onPress: () => void;
}

export function BusRouteTile({ target, onPress }: Props<RouteTarget>): ReactElement {
  const { t } = useTranslation();
  const { position } = useRiderLocation();
  const { data: route, error: routeError } = useBusRouteQuery(target.refId);
  const liveQuery = useBusEstimatesQuery(target.refId);
  const live = liveQuery.data;
  const departures = route && live && selectRouteDepartures(target, route, live, position);
  const error = route && live && !departures ? createNotServedError(target) : liveQuery.error;
  const stop = departures?.stop ?? target.stop;
  return (
    <FavoriteTile
      badge={<LineBadge label={getName(t, target)} />}
      title={stop ? getName(t, stop) : ''}
      query={{ ...liveQuery, data: departures, error: error ?? routeError }}
      onPress={onPress}
    >
      {({ arrivals }) => <NextArrival arrival={arrivals[0]} />}
    </FavoriteTile>
  );
}

export function BusStopTile({ target, onPress }: Props<BusStopTarget>): ReactElement {
  const { t } = useTranslation();
  return (
    <FavoriteTile
      badge={<Icon icon={BusFront} color="primary" />}
      title={getName(t, target)}
      query={useBusStopQuery(target.refId)}
      onPress={onPress}
    >
      {(board) => {
        const [next, ...later] = selectStopDepartures(target, board).arrivals;
        return (
          <>
            <NextArrival arrival={next} showsRoute />
            {later.slice(0, MAX_LATER_ARRIVAL_COUNT).map((arrival) => (
              <LaterArrival key={getArrivalKey(arrival)} arrival={arrival} />
            ))}
          </>
        );
      }}
    </FavoriteTile>
  );
}

function NextArrival({
  arrival,
  showsRoute,
}: {
  arrival: Schemas['BusArrival'] | undefined;
  showsRoute?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const status = useBusStatus(arrival?.estimate);
  if (!arrival) return <AppText variant="secondary">{t('favorites.unavailable')}</AppText>;
  return (
    <>
      <Row wraps style={styles.status}>
        {showsRoute && <LineBadge label={getRouteNumber(t, arrival.route)} />}
        <BusStatusLabel status={status} />
      </Row>
      <AppText variant="caption">
        {joinDetails(t, [formatDirection(t, arrival), status.detail])}
      </AppText>
      {status.following && <AppText variant="caption">{status.following}</AppText>}
    </>
  );
}

function LaterArrival({ arrival }: { arrival: Schemas['BusArrival'] }): ReactElement {
  const { t } = useTranslation();
  const { label } = useBusStatus(arrival.estimate);
  return (
    <AppText variant="caption">{joinDetails(t, [getRouteNumber(t, arrival.route), label])}</AppText>
  );
}

const styles = StyleSheet.create({ status: { minHeight: 28 } });
