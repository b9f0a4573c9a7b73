/** A freeway that runs due north from `ORIGIN`, with a viaduct 25 m to its east. */
import type { Schemas } from '../src/api/client';
import { METRES_PER_DEGREE } from '../src/features/freeway/heading';
import { toTime } from './builders';

const ORIGIN = { lat: 25, lon: 121.5 };
export const VIADUCT_EAST_M = 25;
const ROADS = [
  { id: 'surface', nameZh: '國道 1 號', nameEn: 'Freeway 1' },
  { id: 'elevated', nameZh: '國道 1 號高架', nameEn: 'Freeway 1 Viaduct' },
];

export function toRoadPosition(northM: number, eastM = 0) {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastM / METRES_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
  };
}

export function buildCamera(
  northM: number,
  overrides: Partial<Schemas['SpeedCamera']> = {},
): Schemas['SpeedCamera'] {
  return {
    ...toRoadPosition(northM, overrides.level === 'elevated' ? VIADUCT_EAST_M : 0),
    id: `camera-${northM}`,
    address: `${northM / 1000}K`,
    limitKmh: 90,
    level: 'surface',
    heading: 0,
    freewayDistanceM: 0,
    ...overrides,
  };
}

function buildShape(level: 'surface' | 'elevated', eastM: number): Schemas['FreewayShape'] {
  const ends = [toRoadPosition(0, eastM), toRoadPosition(10_000, eastM)];
  const geometry = ends.map(({ lon, lat }) => [lon, lat]);
  return { segmentId: level, roadId: level, direction: 'northbound', level, geometry };
}

/** Its one ramp is 8 km north. */
export function buildFreewayNetwork(): Schemas['FreewayNetwork'] {
  return {
    roads: ROADS,
    shapes: [buildShape('surface', 0), buildShape('elevated', VIADUCT_EAST_M)],
    ramps: [toRoadPosition(8000)],
  };
}

export function buildSegment(
  overrides: Partial<Schemas['FreewaySegment']> = {},
): Schemas['FreewaySegment'] {
  return {
    id: 'surface',
    roadId: 'surface',
    road: '國道 1 號',
    direction: 'northbound',
    level: 'surface',
    startName: '圓山',
    endName: '內湖',
    startKm: 23,
    endKm: 17,
    limitKmh: 100,
    speedKmh: 90,
    travelTimeSec: 240,
    isClosed: false,
    cctvUrl: 'http://127.0.0.1/cctv/1',
    ...overrides,
  };
}

export function buildFreewayRoutes(
  segments = [buildSegment()],
  cameras: Schemas['SpeedCamera'][] = [],
) {
  const live = { liveStatus: 'live', updatedAt: toTime('08:00') };
  const detectors = [
    { id: 'a', km: 22.4, speedKmh: 41 },
    { id: 'b', km: 18, speedKmh: null },
  ];
  return {
    '/freeway/segments': { ...live, roads: ROADS, segments },
    '/freeway/segments/surface': { ...live, id: 'surface', detectors, cctvs: [] },
    '/freeway/network': buildFreewayNetwork(),
    '/freeway/speed-cameras': { cameras },
  };
}
