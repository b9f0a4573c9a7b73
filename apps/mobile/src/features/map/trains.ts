import type { TFunction } from 'i18next';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';

import type { Schemas } from '../../api/client';
import { toPosition } from '../../geo/camera';
import { getName, joinPhrases, pickText, type Named } from '../../i18n/names';
import type { Position } from '../../services/location';
import type { MapMarker } from '../../services/map';
import { toMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';

type Positions = Schemas['TrainPositions'];

/** A position with the records that its IDs refer to. */
export type Train = Schemas['MapTrain'] & {
  route: Schemas['RouteSummary'];
  destination: Named | undefined;
  previousStop: Named | undefined;
  nextStop: Named | undefined;
};

export function listTrains(
  { positions, routes }: Positions,
  stations: Schemas['Station'][],
): Train[] {
  const stationsById = new Map(stations.map((station) => [station.stopId, station]));
  const routesById = new Map(routes.map((route) => [route.id, route]));
  return positions.flatMap((train) => {
    const route = routesById.get(train.routeId);
    if (!route) return [];
    return {
      ...train,
      route,
      destination: stationsById.get(train.destinationStopId),
      previousStop: stationsById.get(train.previousStopId),
      nextStop: stationsById.get(train.nextStopId ?? ''),
    };
  });
}

/** How many steps along their paths the trains are now. It stops changing where the paths end. */
export function usePathProgress(response: Positions | undefined): number {
  const locatedAtMs = response ? toMs(response.locatedAt) : 0;
  const stepCount = Math.max(0, ...(response?.positions.map(({ path }) => path.length) ?? []));
  return useClockValue((nowMs) => {
    if (!response) return 0;
    const elapsedSec = Math.floor((nowMs - locatedAtMs) / 1000);
    return Math.min(Math.max(elapsedSec / response.pathStepSec, 0), stepCount);
  });
}

export function interpolatePath(train: Schemas['MapTrain'], progress: number): Position {
  const getPoint = (index: number): Position => {
    const pair = train.path[Math.min(index, train.path.length) - 1];
    return pair ? toPosition(pair) : train;
  };
  const [start, end] = [getPoint(Math.floor(progress)), getPoint(Math.ceil(progress))];
  const fraction = progress % 1;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

export function getTrainName(t: TFunction, train: Pick<Train, 'route' | 'trainNo'>): string {
  const { route, trainNo } = train;
  return [pickText(t, route.shortNameZh, route.shortNameEn), trainNo].filter(Boolean).join(' ');
}

export function describeSource(t: TFunction, source: Train['source']): string {
  return source === 'reported' ? t('map.reported') : t('map.estimated');
}

export function buildTrainMarker(t: TFunction, train: Train, progress: number): MapMarker {
  return {
    id: train.id,
    ...interpolatePath(train, progress),
    icon: train.route.mode === 'metro' ? TramFront : TrainFront,
    colorHex: train.route.colorHex,
    variant: train.source === 'reported' ? undefined : 'estimated',
    isMoving: true,
    accessibilityLabel: joinPhrases(t, [
      getTrainName(t, train),
      train.destination && t('common.toward', { name: getName(t, train.destination) }),
      describeSource(t, train.source),
    ]),
  };
}
