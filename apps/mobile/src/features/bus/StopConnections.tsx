import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { CardSection } from '../../components/CardSection';
import { Footnote } from '../../components/Footnote';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { StationRow } from '../stations/StationRow';
import { BusRouteRow } from './BusRouteRow';
import { BusStopRow } from './BusStopRow';

/** The stations, stops and other routes within a short walk of a stop. */
export function StopConnections({ board }: { board: Schemas['BusStopBoard'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.sections}>
      <CardSection title={t('bus.stop.nearbyStations')}>
        {board.nearbyStations.map((station) => (
          <StationRow
            key={station.stopId}
            station={station}
            distanceM={station.distanceM}
            onPress={() => navigation.push('RailBoard', { stopId: station.stopId })}
          />
        ))}
      </CardSection>
      <CardSection title={t('bus.stop.nearbyStops')}>
        {board.nearbyStops.map((stop) => (
          <BusStopRow
            key={stop.stopId}
            stop={stop}
            distanceM={stop.distanceM}
            onPress={() => navigation.push('BusStop', { stopId: stop.stopId })}
          />
        ))}
      </CardSection>
      <CardSection title={t('bus.stop.connectingRoutes')}>
        {board.connectingRoutes.map(({ route, direction, stop, distanceM }) => (
          <BusRouteRow
            key={[route.id, direction].join()}
            route={route}
            subtitle={joinDetails(t, [getName(t, stop), formatDistance(t, distanceM)])}
            onPress={() =>
              navigation.push('BusRoute', { routeId: route.id, direction, stopId: stop.stopId })
            }
          />
        ))}
      </CardSection>
      <Footnote text={t('common.disclaimer')} />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.md } });
