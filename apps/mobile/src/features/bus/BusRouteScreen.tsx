import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type Schemas } from '../../api/client';
import type { ApiQuery } from '../../api/useApiQuery';
import { useIsConnected } from '../../api/useIsConnected';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { QueryPlaceholder } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { joinDetails } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { FavoriteButton } from '../favorites/FavoriteButton';
import type { RouteTarget } from '../favorites/store';
import {
  formatDirection,
  formatEndpoints,
  getCityName,
  getPatternLabel,
  getRouteNumber,
} from './busText';
import { BusTipSheet } from './BusTipSheet';
import { EstimatesBanner } from './EstimatesBanner';
import { useBusEstimatesQuery, useBusRouteQuery } from './queries';
import { findDirection, listRouteRows } from './routeRows';
import { RouteStopList } from './RouteStopList';
import { RouteStopSheet } from './RouteStopSheet';
import { TimetableSheet } from './TimetableSheet';

export function BusRouteScreen({ route: { params } }: ScreenProps<'BusRoute'>): ReactElement {
  const routeQuery = useBusRouteQuery(params.routeId);
  const liveQuery = useBusEstimatesQuery(params.routeId);
  const route = getErrorCode(routeQuery.error) === 'notFound' ? undefined : routeQuery.data;
  const direction = route && findDirection(route, params.direction);
  if (route && direction) {
    return (
      <BusRouteBody route={route} direction={direction} stopId={params.stopId} query={liveQuery} />
    );
  }
  return (
    <Screen header={<ScreenHeader title="" />}>
      <ScrollContent>
        <QueryPlaceholder query={routeQuery} />
      </ScrollContent>
    </Screen>
  );
}

interface BodyProps {
  route: Schemas['BusRoute'];
  direction: Schemas['BusDirection'];
  stopId?: string;
  query: ApiQuery<Schemas['BusEstimates']>;
}

function BusRouteBody({ route, direction, stopId, query }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const [patternId, setPatternId] = useState<string>();
  const [selectedStopIndex, setSelectedStopIndex] = useState<number>();
  const [isTimetableOpen, setIsTimetableOpen] = useState(false);
  const patterns = route.patterns.filter((item) => item.direction === direction.direction);
  const pattern = patterns.find(({ id }) => id === patternId);
  const rows = listRouteRows(route, direction, pattern, query.data);
  const selectedRow = rows.find(({ stopIndex }) => stopIndex === selectedStopIndex);
  const target: RouteTarget = {
    type: 'route',
    refId: route.id,
    nameZh: route.number,
    nameEn: route.numberEn,
    direction: direction.direction,
    headsign: {
      isLoop: direction.isLoop,
      destinationZh: direction.destinationZh,
      destinationEn: direction.destinationEn,
    },
  };

  function formatTab(item: Schemas['BusDirection'], index: number): string {
    // Two directions that both read "Loop" could not be told apart.
    const needsNumber = item.isLoop && route.directions.filter(({ isLoop }) => isLoop).length > 1;
    return needsNumber ? `${t('bus.loop')} ${index + 1}` : formatDirection(t, item);
  }

  const header = (
    <ScreenHeader
      title={getRouteNumber(t, route)}
      subtitle={joinDetails(t, [formatEndpoints(t, route), getCityName(t, route)])}
    >
      <IconButton
        icon={CalendarClock}
        label={t('bus.timetable.title')}
        onPress={() => setIsTimetableOpen(true)}
      />
      <IconButton
        icon={MapIcon}
        label={t('bus.routeMap')}
        onPress={() =>
          navigation.navigate('BusRouteMap', {
            routeId: route.id,
            direction: direction.direction,
            patternId: pattern?.id,
          })
        }
      />
      <FavoriteButton target={target} />
    </ScreenHeader>
  );
  const toolbar = (
    <>
      <SegmentedTabs
        options={route.directions.map((item, index) => ({
          value: item.direction,
          label: formatTab(item, index),
        }))}
        value={direction.direction}
        onChange={(nextDirection) => navigation.setParams({ direction: nextDirection })}
      />
      {patterns.length > 1 && (
        <ChipRow>
          {[undefined, ...patterns].map((item) => (
            <FilterChip
              key={item?.id ?? 'all'}
              label={item ? getPatternLabel(t, item) : t('bus.allPatterns')}
              isSelected={item === pattern}
              onPress={() => setPatternId(item?.id)}
            />
          ))}
        </ChipRow>
      )}
      <EstimatesBanner query={query} />
    </>
  );
  return (
    <Screen header={header} toolbar={toolbar}>
      <RouteStopList
        key={[direction.direction, pattern?.id].join()}
        rows={rows}
        colorHex={route.colorHex}
        stopId={stopId}
        isLoading={!query.data && !query.error && isConnected}
        onSelect={({ stopIndex }) => setSelectedStopIndex(stopIndex)}
        onRefresh={query.refresh}
      />
      {selectedRow && (
        <RouteStopSheet
          routeTarget={target}
          direction={direction}
          patternId={pattern?.id}
          row={selectedRow}
          onClose={() => setSelectedStopIndex(undefined)}
        />
      )}
      {isTimetableOpen && (
        <TimetableSheet
          route={route}
          direction={direction}
          patternId={pattern?.id}
          onClose={() => setIsTimetableOpen(false)}
        />
      )}
      <BusTipSheet estimates={rows.flatMap(({ estimate }) => estimate ?? [])} />
    </Screen>
  );
}
