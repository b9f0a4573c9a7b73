/** Bus, bike, search and Nearby records. Route 307 has two patterns that part after stop 1. */
import type { Schemas } from '../src/api/client';
import { toTime } from './builders';

const LIVE = { updatedAt: toTime('08:00'), liveStatus: 'live' } as const;
const CITY = { city: 'Taipei', cityZh: '臺北市', cityEn: 'Taipei' };

export const BUS_STOPS: Schemas['BusRouteStop'][] = [
  ['板橋前站', 'Banqiao Front', 25.01],
  ['萬華車站', 'Wanhua Station', 25.03],
  ['西藏路口', 'Xizang Road', 25.035],
  ['臺北車站', 'Taipei Main', 25.0475],
].map(([nameZh, nameEn, lat], index) => ({
  stopId: `BUS:TPE${index}`,
  nameZh: String(nameZh),
  nameEn: String(nameEn),
  lat: Number(lat),
  lon: 121.5175,
  metroLines: [],
  railways: [],
}));

export function buildRouteSummary(
  overrides: Partial<Schemas['BusRouteSummary']> = {},
): Schemas['BusRouteSummary'] {
  return {
    ...CITY,
    id: 'TPE307',
    number: '307',
    numberEn: '307',
    colorHex: '#2E6B62',
    isLoop: false,
    isCoach: false,
    operator: '臺北客運',
    operatorEn: 'Taipei Bus',
    endpoints: ['板橋', '撫遠街'],
    endpointsEn: ['Banqiao', 'Fuyuan St'],
    ...overrides,
  };
}

function buildPattern(id: string, labelEn: string, stopIndexes: number[]): Schemas['BusPattern'] {
  return {
    id,
    label: labelEn,
    labelEn,
    operator: '臺北客運',
    operatorEn: 'Taipei Bus',
    direction: 0,
    stopIds: stopIndexes.map((index) => `BUS:TPE${index}`),
    stopIndexes,
    firstStopOnlyTimetable: false,
    geometry: [],
  };
}

const TO_FUYUAN = { isLoop: false, destinationZh: '撫遠街', destinationEn: 'Fuyuan St' };

export function buildBusRoute(direction: Partial<Schemas['BusDirection']> = {}) {
  return {
    ...buildRouteSummary(),
    directions: [
      { ...TO_FUYUAN, direction: 0, stops: BUS_STOPS, ...direction },
      {
        direction: 1,
        isLoop: false,
        destinationZh: '板橋',
        destinationEn: 'Banqiao',
        stops: [...BUS_STOPS].reverse(),
      },
    ],
    patterns: [
      buildPattern('juguang', 'Via Juguang', [0, 1, 3]),
      buildPattern('xizang', 'Via Xizang', [0, 1, 2, 3]),
    ],
  } satisfies Schemas['BusRoute'];
}

export function buildEstimate(
  overrides: Partial<Schemas['BusEstimate']> = {},
): Schemas['BusEstimate'] {
  return {
    stopId: `BUS:TPE${overrides.stopIndex ?? 1}`,
    direction: 0,
    stopIndex: 1,
    patternId: null,
    plate: null,
    stopStatus: 'normal',
    etaSec: null,
    followingEtaSec: null,
    isLastBus: false,
    scheduledTime: null,
    isPastMidnight: false,
    isDerived: false,
    headway: null,
    updatedAt: LIVE.updatedAt,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Schemas['BusVehicle']>): Schemas['BusVehicle'] {
  return {
    plate: 'EAL-0562',
    direction: 0,
    patternId: null,
    stopIndex: 1,
    isAtStop: true,
    lat: 25.03,
    lon: 121.5175,
    heading: null,
    updatedAt: LIVE.updatedAt,
    ...overrides,
  };
}

export function buildEstimates(
  estimates: Schemas['BusEstimate'][],
  vehicles: Schemas['BusVehicle'][] = [],
): Schemas['BusEstimates'] {
  return { ...LIVE, estimates, vehicles };
}

export function buildBusTrip(
  departureTime: string,
  overrides: Partial<Schemas['BusTrip']> = {},
): Schemas['BusTrip'] {
  return {
    direction: 0,
    patternId: 'juguang',
    serviceDate: '2027-03-08',
    departureTime,
    arrivalTime: toTime('23:00'),
    isArrivalDerived: false,
    operator: '臺北客運',
    operatorEn: 'Taipei Bus',
    ...overrides,
  };
}

export const WANHUA_STOP: Schemas['BusStopSummary'] = {
  ...CITY,
  stopId: 'BUS:TPE1',
  nameZh: '萬華車站',
  nameEn: 'Wanhua Station',
  lat: 25.03,
  lon: 121.5175,
  isBusStop: true,
  isCoachStop: false,
  heading: 'E',
  routeNumbers: ['307'],
  routeNumbersEn: ['307'],
};

export function buildArrival(
  estimate: Partial<Schemas['BusEstimate']>,
  number = '307',
): Schemas['BusArrival'] {
  return {
    ...TO_FUYUAN,
    route: buildRouteSummary({ id: `TPE${number}`, number, numberEn: number }),
    branchZh: null,
    branchEn: null,
    estimate: buildEstimate(estimate),
  };
}

export function buildStopBoard(
  overrides: Partial<Schemas['BusStopBoard']> = {},
): Schemas['BusStopBoard'] {
  return {
    ...LIVE,
    stop: WANHUA_STOP,
    arrivals: [],
    nearbyStops: [],
    nearbyStations: [],
    connectingRoutes: [],
    ...overrides,
  };
}

export function buildBikeStation(
  overrides: Partial<Schemas['NearbyBikeStation']> = {},
): Schemas['NearbyBikeStation'] & Schemas['BikeStationDetail'] {
  return {
    ...LIVE,
    id: 'TPE01',
    nameZh: '捷運善導寺站',
    nameEn: 'Shandao Temple',
    ...CITY,
    lat: 25.045,
    lon: 121.5222,
    system: 'standard',
    status: 'operating',
    bikes: 12,
    eBikes: 0,
    docks: 9,
    distanceM: 120,
    neighbors: [],
    ...overrides,
  };
}

export function buildSearchResults(
  overrides: Partial<Schemas['SearchResults']> = {},
): Schemas['SearchResults'] {
  const empty = { stations: [], busRoutes: [], coachRoutes: [], busStops: [], bikeStations: [] };
  return { ...empty, ...overrides };
}

export function buildNearby(
  arrivals: Schemas['BusArrival'][],
  overrides: Partial<Schemas['NearbyDepartures']> = {},
): Schemas['NearbyDepartures'] {
  return {
    ...LIVE,
    busStops: [{ ...LIVE, stop: { ...WANHUA_STOP, distanceM: 120 }, arrivals }],
    trainDirections: [],
    bikeStations: [],
    nearestStations: [],
    ...overrides,
  };
}
