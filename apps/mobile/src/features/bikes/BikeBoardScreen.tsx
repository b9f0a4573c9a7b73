import Bike from 'lucide-react-native/icons/bike';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import type { Position } from '../../services/location';
import { SPACING } from '../../theme/tokens';
import { PositionPlaceholder } from '../location/PositionPlaceholder';
import { useRiderLocation } from '../location/useRiderLocation';
import { BikeMap } from './BikeMap';
import { BikeStationRow } from './BikeStationRow';
import type { BikeStation } from './bikeText';
import { useNearbyBikesQuery } from './queries';

const FILTERS = {
  all: () => true,
  bikes: ({ bikes }) => !!bikes,
  eBikes: ({ eBikes }) => !!eBikes,
  docks: ({ docks }) => !!docks,
  youBike: ({ system }) => system !== 'second',
  moovo: ({ system }) => system === 'second',
} satisfies Record<string, (station: BikeStation) => boolean>;

type FilterName = keyof typeof FILTERS;

export function BikeBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const location = useRiderLocation();
  const openSearch = (): void => navigation.navigate('Search', { mode: 'bikes' });
  const header = (
    <ScreenHeader title={t('bikes.title')}>
      <IconButton icon={Search} label={t('bikes.search')} onPress={openSearch} />
    </ScreenHeader>
  );
  return location.position ? (
    <BikeBoard header={header} position={location.position} onSearch={openSearch} />
  ) : (
    <Screen header={header}>
      <ScrollContent>
        <PositionPlaceholder location={location} onSearch={openSearch} />
      </ScrollContent>
    </Screen>
  );
}

interface BoardProps {
  header: ReactElement;
  position: Position;
  onSearch: () => void;
}

function BikeBoard({ header, position, onSearch }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const query = useNearbyBikesQuery(position);
  const stations = query.data?.stations.filter(FILTERS[filterName]) ?? [];
  const hasStations = !!query.data?.stations.length;
  const emptyKey = hasStations ? 'noMatch' : 'empty';
  const emptyAction = hasStations
    ? { label: t('bikes.showAll'), onPress: () => setFilterName('all') }
    : { label: t('bikes.search'), onPress: onSearch };
  return (
    <Screen
      header={header}
      toolbar={
        <>
          {hasStations && (
            <ChipRow>
              {(Object.keys(FILTERS) as FilterName[]).map((name) => (
                <FilterChip
                  key={name}
                  label={t(`bikes.filters.${name}`)}
                  isSelected={name === filterName}
                  onPress={() => setFilterName(name)}
                />
              ))}
            </ChipRow>
          )}
          <DataStatusBanner query={query} />
        </>
      }
    >
      <QueryContent query={query}>
        {() => (
          <CardList
            key={filterName}
            items={stations}
            getKey={({ id }) => id}
            renderItem={(station) => <BikeStationRow station={station} />}
            header={
              stations.length > 0 && (
                <View style={styles.map}>
                  <BikeMap stations={stations} riderPosition={position} />
                </View>
              )
            }
            empty={
              <EmptyState
                icon={Bike}
                title={t(`bikes.${emptyKey}.title`)}
                body={t(`bikes.${emptyKey}.body`)}
                action={emptyAction}
              />
            }
            onRefresh={query.refresh}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { marginBottom: SPACING.md } });
