/** API records for tests. Times are `HH:mm` on 8 March 2027 in Taipei. */
import type { Schemas } from '../src/api/client';

export const toTime = (clockTime: string, date = '2027-03-08') => `${date}T${clockTime}:00+08:00`;

export const TAIPEI = { stopId: 'TRA:1000', nameZh: '臺北', nameEn: 'Taipei' };
export const BANQIAO = { stopId: 'TRA:1020', nameZh: '板橋', nameEn: 'Banqiao' };
export const SONGSHAN = { stopId: 'TRA:0990', nameZh: '松山', nameEn: 'Songshan' };
export const HSINCHU = { stopId: 'TRA:1210', nameZh: '新竹', nameEn: 'Hsinchu' };

export const LOCAL_ROUTE: Schemas['RouteSummary'] = {
  id: 'TRA:6',
  mode: 'tra',
  operator: 'TRA',
  nameZh: '區間',
  nameEn: 'Local',
  shortNameZh: '區間',
  shortNameEn: 'Local',
  colorHex: '#1B4F9C',
};

export function buildStation(
  name = TAIPEI,
  overrides: Partial<Schemas['Station']> = {},
): Schemas['Station'] {
  return {
    ...name,
    id: name.stopId.split(':')[1]!,
    operator: 'TRA',
    lat: 25.0478,
    lon: 121.5171,
    lineIds: [],
    isTransfer: false,
    interchanges: [],
    ...overrides,
  };
}

export function buildNetwork(): Schemas['Network'] {
  const stations = [buildStation(), buildStation(HSINCHU, { lat: 24.802, lon: 120.972 })];
  const geometry = stations.map(({ lon, lat }) => [lon, lat]);
  return {
    stations,
    lines: [
      {
        id: 'TRA:WL',
        operator: 'TRA',
        name: '西部幹線',
        nameEn: 'Western Line',
        colorHex: '#1B4F9C',
        stationIds: ['1000', '1210'],
        geometry,
      },
    ],
  };
}
