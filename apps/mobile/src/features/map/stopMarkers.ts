import type { TFunction } from 'i18next';

import { getName, type Named } from '../../i18n/names';
import type { Position } from '../../services/location';
import type { MapMarker } from '../../services/map';

const STOP_CLEARANCE = 20;

/** The stops of one route. Its two ends come first, so that a crowded view keeps them. */
export function buildStopMarkers(
  t: TFunction,
  stops: (Named & Position & { stopId: string })[],
  colorHex: string,
  onSelect: (stopId: string) => void,
): MapMarker[] {
  const markers = stops.map((stop, index): MapMarker => ({
    // A loop calls at a stop twice.
    id: `${index}/${stop.stopId}`,
    lat: stop.lat,
    lon: stop.lon,
    colorHex,
    label: getName(t, stop),
    clearance: STOP_CLEARANCE,
    accessibilityLabel: getName(t, stop),
    onPress: () => onSelect(stop.stopId),
  }));
  return [...markers.slice(-1), ...markers.slice(0, -1)];
}
