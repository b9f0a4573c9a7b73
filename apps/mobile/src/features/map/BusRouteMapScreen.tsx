import Bus from 'lucide-react-native/icons/bus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { getName, joinPhrases, pickText } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import type { MapMarker } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { useBusEstimatesQuery, useBusRouteQuery } from '../bus/queries';
import { MapNote } from './MapNote';
import { buildStopMarkers } from './stopMarkers';
import { TransitMap } from './TransitMap';

interface RouteMapProps {
  route: Schemas['BusRoute'];
  direction: Schemas['BusDirection'];
  patternId: string | undefined;
  estimates: Schemas['BusEstimates'] | undefined;
}

function RouteMap({ route, direction, patternId, estimates }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { lines, stops, selectedPattern } = useMemo(() => {
    const allPatterns = route.patterns.filter((item) => item.direction === direction.direction);
    const pattern = allPatterns.find(({ id }) => id === patternId);
    return {
      selectedPattern: pattern,
      stops: direction.stops.filter((_, index) => !pattern || pattern.stopIndexes.includes(index)),
      lines: (pattern ? [pattern] : allPatterns).map(({ id, geometry }) => ({
        id,
        coordinates: geometry,
        colorHex: route.colorHex,
      })),
    };
  }, [route, direction, patternId]);

  const vehicleMarkers = (estimates?.vehicles ?? [])
    .filter((vehicle) => vehicle.direction === direction.direction)
    .filter((vehicle) => !selectedPattern || vehicle.patternId === selectedPattern.id)
    .map(({ plate, lat, lon, stopIndex }): MapMarker => {
      const stop = direction.stops[stopIndex];
      return {
        id: plate,
        lat,
        lon,
        icon: Bus,
        colorHex: colors.tertiary,
        isMoving: true,
        accessibilityLabel: joinPhrases(t, [
          t('map.bus.vehicle', { plate }),
          stop && t('map.bus.nearStop', { name: getName(t, stop) }),
        ]),
      };
    });
  const stopMarkers = buildStopMarkers(t, stops, route.colorHex, (stopId) =>
    navigation.navigate('BusStop', { stopId }),
  );
  const note =
    vehicleMarkers.length > 0
      ? t('map.bus.vehicleCount', { vehicles: vehicleMarkers.length })
      : t('map.bus.noVehicles');
  return (
    <TransitMap
      lines={lines}
      markers={[...vehicleMarkers, ...stopMarkers]}
      focusPositions={stops}
      footer={estimates?.liveStatus === 'live' && <MapNote text={note} />}
    />
  );
}

export function BusRouteMapScreen({ route: { params } }: ScreenProps<'BusRouteMap'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routeQuery = useBusRouteQuery(params.routeId);
  const estimatesQuery = useBusEstimatesQuery(params.routeId);
  const route = routeQuery.data;
  const directions = route?.directions ?? [];
  const direction =
    directions.find((item) => item.direction === Number(params.direction)) ?? directions[0];
  const options = directions.map((item) => ({
    value: item.direction,
    label: t('common.toward', { name: pickText(t, item.destinationZh, item.destinationEn) }),
  }));
  return (
    <Screen
      header={
        <ScreenHeader
          title={route ? pickText(t, route.number, route.numberEn) : t('map.bus.title')}
          subtitle={route && t('map.bus.title')}
        />
      }
      toolbar={
        <>
          {direction && options.length > 1 && (
            <SegmentedTabs
              options={options}
              value={direction.direction}
              onChange={(value) => navigation.setParams({ direction: value })}
            />
          )}
          <DataStatusBanner query={estimatesQuery} />
        </>
      }
    >
      <QueryContent query={routeQuery}>
        {(data) =>
          direction && (
            <RouteMap
              route={data}
              direction={direction}
              patternId={params.patternId}
              estimates={estimatesQuery.data}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
