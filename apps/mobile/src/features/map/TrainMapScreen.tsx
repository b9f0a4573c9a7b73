import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getName } from '../../i18n/names';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { useTrainQuery } from '../rail/queries';
import { MapNote } from './MapNote';
import { useTrainGeometryQuery, useTrainPositionsQuery } from './queries';
import { buildStopMarkers } from './stopMarkers';
import { TrainCard } from './TrainCard';
import { buildTrainMarker, getTrainName, usePathProgress, type Train } from './trains';
import { TransitMap } from './TransitMap';

type TrainDetail = Schemas['TrainDetail'];

/** The position in `detail`, for when the moving one has not loaded. */
function toFixedTrain(detail: TrainDetail): Train | undefined {
  const { position, stops, operator, serviceDate, route, delayMin, destination } = detail;
  const previousStop = position && stops[position.stopIndex];
  if (!position || !previousStop) return undefined;
  const nextStop = stops[position.stopIndex + 1];
  return {
    ...position,
    ...{ operator, serviceDate, route, delayMin, destination, previousStop, nextStop },
    id: detail.trainNo,
    routeId: route.id,
    destinationStopId: destination.stopId,
    previousStopId: previousStop.stopId,
    nextStopId: nextStop?.stopId ?? null,
    path: [],
  };
}

function TrainMap({ detail }: { detail: TrainDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stops, phase, route } = detail;
  const geometry = useTrainGeometryQuery(detail).data?.geometry;
  const lines = useMemo(
    () => [
      {
        id: 'track',
        colorHex: route.colorHex,
        coordinates: geometry ?? stops.map(({ lon, lat }) => [lon, lat]),
        isDashed: !geometry,
      },
    ],
    [geometry, stops, route.colorHex],
  );

  const positions = useTrainPositionsQuery(phase === 'running').data;
  const progress = usePathProgress(positions);
  const moving = positions?.positions.find(
    ({ operator, trainNo, serviceDate }) =>
      operator === detail.operator &&
      trainNo === detail.trainNo &&
      serviceDate === detail.serviceDate,
  );
  const fixed = toFixedTrain(detail);
  const train =
    fixed && moving ? { ...fixed, lat: moving.lat, lon: moving.lon, path: moving.path } : fixed;

  const markers = buildStopMarkers(t, stops, route.colorHex, (stopId) =>
    navigation.navigate('RailBoard', { stopId }),
  );
  if (train) markers.push({ ...buildTrainMarker(t, train, progress), isSelected: true });
  const note = phase === 'cancelled' || phase === 'finished' ? phase : 'notStarted';
  return (
    <TransitMap
      lines={lines}
      markers={markers}
      focusPositions={stops}
      footer={train ? <TrainCard train={train} /> : <MapNote text={t(`map.phases.${note}`)} />}
    />
  );
}

export function TrainMapScreen({ route }: ScreenProps<'TrainMap'>): ReactElement {
  const { t } = useTranslation();
  const { trainNo, serviceDate } = route.params;
  // The server rejects an operator that it does not know.
  const operator = route.params.operator as Schemas['Operator'];
  const query = useTrainQuery({ operator, trainNo, serviceDate });
  const detail = query.data;
  return (
    <Screen
      header={
        <ScreenHeader
          title={detail ? getTrainName(t, detail) : t('map.trainPosition')}
          subtitle={detail && `${getName(t, detail.origin)} → ${getName(t, detail.destination)}`}
        />
      }
      toolbar={<DataStatusBanner query={query} />}
    >
      <QueryContent query={query}>{(data) => <TrainMap detail={data} />}</QueryContent>
    </Screen>
  );
}
