/** Map records for tests. The stations are those of `buildNetwork`. */
import type { Schemas } from '../src/api/client';
import type { MapMarker } from '../src/services/map';
import { buildStation, HSINCHU, LOCAL_ROUTE, TAIPEI, toTime } from './builders';

export function buildMarker(id: string, overrides: Partial<MapMarker> = {}): MapMarker {
  return { id, lat: 25, lon: 121.5, accessibilityLabel: id, ...overrides };
}

export function buildMapTrain(overrides: Partial<Schemas['MapTrain']> = {}): Schemas['MapTrain'] {
  return {
    id: 'TRA:1@2027-03-08',
    trainNo: '123',
    operator: 'TRA',
    serviceDate: '2027-03-08',
    routeId: LOCAL_ROUTE.id,
    lat: 24.2,
    lon: 120.7,
    source: 'estimated',
    updatedAt: toTime('08:00'),
    delayMin: 4,
    destinationStopId: HSINCHU.stopId,
    previousStopId: TAIPEI.stopId,
    nextStopId: HSINCHU.stopId,
    isAtStop: false,
    path: [],
    ...overrides,
  };
}

export function buildTrainPositions(
  ...positions: Schemas['MapTrain'][]
): Schemas['TrainPositions'] {
  return {
    liveStatus: 'live',
    updatedAt: toTime('08:00'),
    locatedAt: toTime('08:00'),
    pathStepSec: 10,
    positions,
    routes: [LOCAL_ROUTE],
  };
}

/** Two lines of three stations, which cross at Central (`BL02` and `R02`). */
export function buildMetroNetwork(): Schemas['Network'] {
  const toName = (id: string, name: string) => ({
    stopId: `TRTC:${id}`,
    nameZh: name,
    nameEn: name,
  });
  const buildStop = (id: string, name: string, lat: number, lon: number, otherId?: string) =>
    buildStation(toName(id, name), {
      operator: 'TRTC',
      lat,
      lon,
      lineIds: [`TRTC:${id.slice(0, -2)}`],
      isTransfer: otherId !== undefined,
      interchanges: otherId ? [{ ...toName(otherId, name), operator: 'TRTC' }] : [],
    });
  const buildLine = (code: string, name: string, colorHex: string): Schemas['Line'] => ({
    id: `TRTC:${code}`,
    operator: 'TRTC',
    name,
    nameEn: name,
    colorHex,
    stationIds: ['01', '02', '03'].map((number) => code + number),
    geometry: [],
  });
  return {
    stations: [
      buildStop('BL01', 'West', 25.043, 121.48),
      buildStop('BL02', 'Central', 25.046, 121.517, 'R02'),
      buildStop('BL03', 'East', 25.045, 121.523),
      buildStop('R01', 'South', 25.04, 121.516),
      buildStop('R02', 'Central', 25.046, 121.517, 'BL02'),
      buildStop('R03', 'North', 25.07, 121.52),
    ],
    lines: [buildLine('BL', 'Blue Line', '#0070BD'), buildLine('R', 'Red Line', '#E3002C')],
  };
}
