import type { Schemas } from '../src/api/client';
import { HSINCHU, LOCAL_ROUTE, TAIPEI, toTime } from './builders';

export function buildLeg(
  departTime: string,
  arriveTime: string,
  overrides: Partial<Schemas['Leg']> = {},
): Schemas['Leg'] {
  const [departAt, arriveAt] = [toTime(departTime), toTime(arriveTime)];
  return {
    mode: 'tra',
    fromId: TAIPEI.stopId,
    toId: HSINCHU.stopId,
    departAt,
    arriveAt,
    waitMin: 0,
    distanceM: 78_000,
    stops: [
      { ...TAIPEI, lat: 25.0478, lon: 121.5171, arriveAt: departAt, departAt },
      { ...HSINCHU, lat: 24.802, lon: 120.972, arriveAt, departAt: arriveAt },
    ],
    geometry: [
      [121.5171, 25.0478],
      [120.972, 24.802],
    ],
    ride: {
      route: LOCAL_ROUTE,
      patternId: 'TRA:0',
      direction: 1,
      headsign: HSINCHU,
      trainNo: '123',
      serviceDate: '2027-03-08',
      boardStopIndex: 1,
      platform: null,
      status: 'scheduled',
      delayMin: null,
      headwayMin: null,
    },
    fare: null,
    ...overrides,
  };
}

export function buildPlan(legs = [buildLeg('08:10', '09:20')]): Schemas['TripPlan'] {
  return {
    id: 'plan-1',
    origin: { lat: 25.0478, lon: 121.5171 },
    destination: { lat: 24.802, lon: 120.972 },
    legs,
    departAt: legs[0]!.departAt,
    arriveAt: legs.at(-1)!.arriveAt,
    scheduledDepartAt: legs[0]!.departAt,
    fare: null,
    totalWalkM: 0,
    transferCount: legs.filter((leg) => leg.ride).length - 1,
    labels: [],
  };
}

export function buildPlanResults(plans = [buildPlan()]): Schemas['PlanResults'] {
  return { liveStatus: 'live', updatedAt: toTime('08:00'), plans, emptyReason: null };
}
