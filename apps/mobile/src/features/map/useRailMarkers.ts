import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { useAppNavigation } from '../../navigation/screens';
import type { MapMarker } from '../../services/map';
import { showsMetroMarkers, type DetailLevel } from './detailLevel';
import { buildStationMarker } from './networkShapes';
import { buildTrainMarker, interpolatePath, type Train } from './trains';

const TRAIN_CLEARANCES = { island: 46, region: 34, city: 72, street: 24 };

export function useStationMarkers(stations: Schemas['Station'][], level: DetailLevel): MapMarker[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useMemo(
    () =>
      stations.map((station) => ({
        ...buildStationMarker(t, station, level),
        onPress: () => navigation.navigate('RailBoard', { stopId: station.stopId }),
      })),
    [stations, level, t, navigation],
  );
}

interface TrainMarkerOptions {
  level: DetailLevel;
  progress: number;
  selectedId: string | undefined;
  onSelect: (trainId: string) => void;
}

export function useTrainMarkers(
  trains: Train[],
  { level, progress, selectedId, onSelect }: TrainMarkerOptions,
): MapMarker[] {
  const { t } = useTranslation();
  const entries = useMemo(
    () =>
      trains
        .filter(
          ({ id, route }) =>
            showsMetroMarkers(level) || route.mode !== 'metro' || id === selectedId,
        )
        .map((train) => ({
          train,
          marker: {
            ...buildTrainMarker(t, train, 0),
            // At the island's scale motion is invisible, and a fixed marker covers no station.
            isMoving: level !== 'island',
            clearance: TRAIN_CLEARANCES[level],
            isSelected: train.id === selectedId,
            onPress: () => onSelect(train.id),
          },
        })),
    [trains, level, selectedId, onSelect, t],
  );
  return entries.map(({ train, marker }) => ({ ...marker, ...interpolatePath(train, progress) }));
}
