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
