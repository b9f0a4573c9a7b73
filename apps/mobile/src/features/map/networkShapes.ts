/** The rail network's lines and stations at each level of detail. */
import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { getName, joinPhrases } from '../../i18n/names';
import type { MapLine, MapMarker } from '../../services/map';
import { isPrimaryStop } from '../stations/primaryStop';
import { showsMetroMarkers, type DetailLevel } from './detailLevel';
import { isMetroOperator } from './metroSystems';

type Station = Schemas['Station'];

/** Taipei, Hsinchu, Taichung, Chiayi, Tainan, Kaohsiung, Taitung, Hualien and Yilan. */
const MAIN_STOP_IDS = ['1000', '1210', '3300', '4080', '4220', '4400', '6000', '7000', '7190'].map(
  (stationId) => `TRA:${stationId}`,
);
const RAILWAY_WIDTHS = { island: 2.5, region: 3, city: 3.5, street: 5 };
const METRO_WIDTHS = { island: 1.5, region: 2, city: 3.5, street: 5 };
const STATION_CLEARANCES = { island: 24, region: 36, city: 20, street: 16 };

export function buildNetworkLines(lines: Schemas['Line'][], level: DetailLevel): MapLine[] {
  // Later lines are drawn on top, and the metro runs in the same corridors as the railways.
  const getOrder = ({ operator }: Schemas['Line']): number =>
    isMetroOperator(operator) ? 2 : Number(operator === 'THSR');
  return [...lines]
    .sort((first, second) => getOrder(first) - getOrder(second))
    .map(({ id, operator, geometry, colorHex }) => ({
      id,
      coordinates: geometry,
      colorHex,
      width: (isMetroOperator(operator) ? METRO_WIDTHS : RAILWAY_WIDTHS)[level],
    }));
}

function getRank(station: Station): number {
  if (MAIN_STOP_IDS.includes(station.stopId)) return 0;
  if (station.operator === 'THSR') return 1;
  return station.isTransfer ? 2 : 3;
}

/** Most important first. */
export function listVisibleStations(stations: Station[], level: DetailLevel): Station[] {
  return stations
    .filter((station) => {
      if (level === 'island') return getRank(station) === 0;
      return (
        !isMetroOperator(station.operator) || (showsMetroMarkers(level) && isPrimaryStop(station))
      );
    })
    .sort((first, second) => getRank(first) - getRank(second));
}

export function buildStationMarker(t: TFunction, station: Station, level: DetailLevel): MapMarker {
  const name = getName(t, station);
  return {
    id: station.stopId,
    lat: station.lat,
    lon: station.lon,
    label: name,
    variant: station.isTransfer && level !== 'island' ? 'transfer' : undefined,
    clearance: STATION_CLEARANCES[level],
    accessibilityLabel: joinPhrases(t, [
      name,
      t(`common.operators.${station.operator}`),
      station.isTransfer && t('map.transferStation'),
    ]),
  };
}
