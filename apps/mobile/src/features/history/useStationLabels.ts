import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { getName } from '../../i18n/names';
import type { MapMarker } from '../../services/map';
import { useNetworkQuery } from '../stations/queries';

const LABEL_CLEARANCE = 56;

/** Names the stations for which the memoized `isShown` holds, so that a path can be recognised. */
export function useStationLabels(isShown: (station: Schemas['Station']) => boolean): MapMarker[] {
  const { t } = useTranslation();
  const stations = useNetworkQuery().data?.stations;
  return useMemo(
    () =>
      (stations ?? []).filter(isShown).map((station) => ({
        id: station.stopId,
        lat: station.lat,
        lon: station.lon,
        label: getName(t, station),
        accessibilityLabel: getName(t, station),
        clearance: LABEL_CLEARANCE,
      })),
    [stations, isShown, t],
  );
}
