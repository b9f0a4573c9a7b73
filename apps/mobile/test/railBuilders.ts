import type { Schemas } from '../src/api/client';
import { BANQIAO, buildStation, HSINCHU, LOCAL_ROUTE, SONGSHAN, TAIPEI, toTime } from './builders';

const TRAIN = {
  trainNo: '123',
  operator: 'TRA',
  serviceDate: '2027-03-08',
  direction: 'counterclockwise',
  trainType: 'Local',
  route: LOCAL_ROUTE,
  via: null,
  stoppingType: null,
  requiresTicket: false,
  nonReservedCars: null,
  origin: SONGSHAN,
  destination: HSINCHU,
} as const;

function buildCall(time: string, stopIndex: number) {
  return {
    stationId: '1000',
    stopIndex,
    platform: null,
    scheduledTime: toTime(time),
    estimatedTime: null,
    delayMin: null,
    status: 'scheduled',
  } as const;
}

export function buildDeparture(
  time: string,
  overrides: Partial<Schemas['TrainDeparture']> = {},
): Schemas['TrainDeparture'] {
  return { ...TRAIN, ...buildCall(time, 1), ...overrides };
}

export function buildBoard(overrides: Partial<Schemas['RailBoard']> = {}): Schemas['RailBoard'] {
  return {
    liveStatus: 'live',
    updatedAt: toTime('08:00'),
    station: buildStation(),
    directions: [
      { direction: 'clockwise', nextStation: SONGSHAN },
      { direction: 'counterclockwise', nextStation: BANQIAO },
    ],
    rowsPerDirection: 20,
    departures: [buildDeparture('08:10')],
    arrivals: [],
    ...overrides,
  };
}

const ZUOYING = { stopId: 'THSR:1070', nameZh: '左營', nameEn: 'Zuoying' };
const TAOYUAN = { stopId: 'THSR:1020', nameZh: '桃園', nameEn: 'Taoyuan' };

/** `arrivals` has the arrival time at each later station ID. */
export function buildThsrDeparture(
  trainNo: string,
  time: string,
  arrivals: [string, string][],
  seats: Partial<Schemas['OnwardStop']> = {},
): Schemas['ThsrDeparture'] {
  return {
    ...buildDeparture(time, {
      trainNo,
      operator: 'THSR',
      direction: 'southbound',
      route: { ...LOCAL_ROUTE, id: 'THSR:train', nameEn: 'THSR' },
      stoppingType: 'express',
      nonReservedCars: [10, 11, 12],
      destination: ZUOYING,
    }),
    onwardStops: arrivals.map(([stationId, arrivalTime]) => ({
      stationId,
      arrivalTime: toTime(arrivalTime),
      standard: null,
      business: null,
      ...seats,
    })),
  };
}

export function buildThsrBoard(overrides: Partial<Schemas['ThsrBoard']>): Schemas['ThsrBoard'] {
  const destination = {
    direction: 'southbound',
    businessFare: null,
    nonReservedFare: null,
  } as const;
  return {
    ...buildBoard({ liveStatus: 'notProvided', updatedAt: null }),
    station: buildStation({ ...TAIPEI, stopId: 'THSR:1000' }, { operator: 'THSR' }),
    directions: [{ direction: 'southbound', nextStation: TAOYUAN }],
    departures: [],
    destinations: [
      { ...TAOYUAN, ...destination, stationId: '1020', standardFare: 160 },
      { ...ZUOYING, ...destination, stationId: '1070', standardFare: 1490 },
    ],
    seatSource: { liveStatus: 'live', updatedAt: toTime('07:50') },
    ...overrides,
  };
}

const DINGPU = { stopId: 'TRTC:BL01', nameZh: '頂埔', nameEn: 'Dingpu' };

export function buildMetroService(
  overrides: Partial<Schemas['MetroService']> = {},
): Schemas['MetroService'] {
  return {
    id: 'west',
    stationId: 'BL12',
    route: {
      ...LOCAL_ROUTE,
      id: 'TRTC:BL',
      mode: 'metro',
      nameEn: 'Bannan Line',
      shortNameEn: 'BL',
    },
    isExpress: false,
    direction: 1,
    isLoop: false,
    destination: DINGPU,
    nextStation: { stopId: 'TRTC:BL11', nameZh: '西門', nameEn: 'Ximen' },
    firstTrainTime: toTime('06:00'),
    lastTrainTime: toTime('23:45'),
    headway: null,
    ...overrides,
  };
}

export function buildMetroDeparture(
  time: string,
  overrides: Partial<Schemas['MetroDeparture']> = {},
): Schemas['MetroDeparture'] {
  return {
    serviceId: 'west',
    stationId: 'BL12',
    routeId: 'TRTC:BL',
    serviceDate: '2027-03-08',
    destination: DINGPU,
    scheduledTime: toTime(time),
    isApproximate: false,
    estimatedTime: null,
    hasSeconds: false,
    crowding: null,
    ...overrides,
  };
}

export function buildMetroBoard(
  overrides: Partial<Schemas['MetroBoard']> = {},
): Schemas['MetroBoard'] {
  const name = { stopId: 'TRTC:BL12', nameZh: '台北車站', nameEn: 'Taipei Main Station' };
  return {
    liveStatus: 'notProvided',
    updatedAt: null,
    station: buildStation(name, { operator: 'TRTC' }),
    services: [buildMetroService()],
    departures: [buildMetroDeparture('08:05'), buildMetroDeparture('08:12')],
    arrivals: [],
    ...overrides,
  };
}

export function buildTrain(
  overrides: Partial<Schemas['TrainDetail']> = {},
): Schemas['TrainDetail'] {
  const calls = [
    [SONGSHAN, '07:55'],
    [TAIPEI, '08:10'],
    [HSINCHU, '09:20'],
  ] as const;
  return {
    ...TRAIN,
    liveStatus: 'live',
    updatedAt: toTime('08:00'),
    phase: 'running',
    delayMin: null,
    stops: calls.map(([name, time], stopIndex) => ({
      ...name,
      ...buildCall(time, stopIndex),
      lat: 25,
      lon: 121.5,
      scheduledArrivalTime: toTime(time),
      estimatedArrivalTime: null,
      hasPassed: stopIndex === 0,
      interchangeOperators: [],
      interchangeRoutes: [],
    })),
    position: {
      trainNo: '123',
      lat: 25,
      lon: 121.5,
      source: 'estimated',
      updatedAt: toTime('08:00'),
      stopIndex: 0,
      isAtStop: false,
    },
    ...overrides,
  };
}
