import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardSection } from '../../components/CardSection';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { QueryPlaceholder } from '../../components/QueryContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import type { Position } from '../../services/location';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useClockValue } from '../../time/useClockValue';
import { BikeStationRow } from '../bikes/BikeStationRow';
import { BusArrivalRow } from '../bus/BusArrivalRow';
import { PositionPlaceholder } from '../location/PositionPlaceholder';
import { useRiderLocation } from '../location/useRiderLocation';
import { StationRow } from '../stations/StationRow';
import { listNearbyItems, selectShownItems, type NearbyItem } from './nearbyItems';
import { NearbyTrainRow } from './NearbyTrainRow';
import { useNearbyQuery } from './queries';

const FILTER_INTERVAL_MS = 10_000;

/** Home's list of what leaves within 500 m. */
export function NearbySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={t('nearby.title')}
        action={{ label: t('nearby.map'), onPress: () => navigation.navigate('MapTab') }}
      />
      <NearbyContent />
    </>
  );
}

export function NearbyContent(): ReactElement {
  const navigation = useAppNavigation();
  const location = useRiderLocation();
  return location.position ? (
    <NearbyLists position={location.position} />
  ) : (
    <PositionPlaceholder location={location} onSearch={() => navigation.navigate('Search')} />
  );
}

function NearbyLists({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNearbyQuery(position);
  const nowMs = useClockValue((timeMs) => timeMs - (timeMs % FILTER_INTERVAL_MS));
  const nearby = query.data;
  if (!nearby) return <QueryPlaceholder query={query} skeleton={<SkeletonList rowCount={4} />} />;
  const items = listNearbyItems(nearby, nowMs);
  return (
    <>
      <DataStatusBanner query={query} />
      {items.length > 0 ? (
        <DepartureCard items={items} />
      ) : (
        <NearestStationCard stations={nearby.nearestStations} />
      )}
      <CardSection
        title={t('nearby.bikes')}
        action={{ label: t('nearby.allBikes'), onPress: () => navigation.navigate('BikeBoard') }}
      >
        {nearby.bikeStations.map((station) => (
          <BikeStationRow key={station.id} station={station} />
        ))}
      </CardSection>
    </>
  );
}

function DepartureCard({ items }: { items: NearbyItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = selectShownItems(items, isExpanded);
  return (
    <Card isDivided>
      {shownItems.map((item) =>
        item.kind === 'train' ? (
          <NearbyTrainRow key={item.key} item={item} />
        ) : (
          <BusArrivalRow
            key={item.key}
            arrival={item.arrival}
            stopText={joinDetails(t, [
              getName(t, item.stop),
              formatDistance(t, item.stop.distanceM),
            ])}
          />
        ),
      )}
      {(isExpanded || shownItems.length < items.length) && (
        <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <AppText variant="label" color="primary">
            {isExpanded ? t('nearby.showFewer') : t('nearby.showAll', { count: items.length })}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

function NearestStationCard({ stations }: { stations: Schemas['NearbyStation'][] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card isDivided>
      <AppText variant="secondary" style={styles.notice}>
        {t('nearby.nothingInRange')}
      </AppText>
      {stations.map((station) => (
        <StationRow
          key={station.stopId}
          station={station}
          distanceM={station.distanceM}
          onPress={() => navigation.navigate('RailBoard', { stopId: station.stopId })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  notice: { padding: 14 },
});
