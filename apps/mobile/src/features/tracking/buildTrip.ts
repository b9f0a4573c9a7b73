/** Turns a plan, a train or a bus route into the trip that is tracked. */
import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import { i18n } from '../../i18n/i18n';
import type { Named } from '../../i18n/names';
import type { Position } from '../../services/location';
import { MINUTE_MS, toMs } from '../../time/time';
import { attachPaths } from './legPath';
import {
  getItemAt,
  getLastStop,
  type RideStatus,
  type TrainCallKey,
  type Trip,
  type TripLeg,
  type TripRide,
} from './trip';

const MAX_FREQUENT_HEADWAY_MIN = 15;
// Average speeds, stops included. Fixes correct the times as the ride goes on.
const BUS_SPEED_M_PER_MS = 20 / 3600;
const COACH_SPEED_M_PER_MS = 60 / 3600;
const MAX_DISTANCE_TO_ROUTE_M = 1000;
const NO_STATUS: RideStatus = { delayMs: null, isCancelled: false, platform: null };

export function toDelayMs(delayMin: number | null): number | null {
  return delayMin === null ? null : delayMin * MINUTE_MS;
}

export function getRouteBadge(route: Schemas['RouteSummary'], trainNo: string | null): Named {
  const addTrainNo = (name: string): string => [name, trainNo].filter(Boolean).join(' ');
  return {
    nameZh: addTrainNo(route.shortNameZh),
    nameEn: addTrainNo(route.shortNameEn || route.shortNameZh),
  };
}

export function getBusBadge({ number, numberEn }: Schemas['BusRoute']): Named {
  return { nameZh: number, nameEn: numberEn };
}

export function getBusHeadsign({ destinationZh, destinationEn }: Schemas['BusDirection']): Named {
  return { nameZh: destinationZh, nameEn: destinationEn };
}

export function getTrainCallKey(train: Schemas['TrainDetail'], stopIndex: number): TrainCallKey {
  const { operator, trainNo, serviceDate } = train;
  return { type: 'train', operator, trainNo, serviceDate, stopIndex };
}

function pickStopFields<Stop extends Named & Position & { stopId: string }>({
  stopId,
  nameZh,
  nameEn,
  lat,
  lon,
}: Stop): Named & Position & { stopId: string } {
  return { stopId, nameZh, nameEn, lat, lon };
}

/** A plan's end that is a coordinate has no name of its own. */
function getPointName(stopIndex: number): Named {
  const key = stopIndex === 0 ? 'tracking.origin' : 'tracking.destination';
  return { nameZh: i18n.t(key, { lng: 'zh-Hant' }), nameEn: i18n.t(key, { lng: 'en' }) };
}

function getBoardingCall(leg: Schemas['Leg'], ride: Schemas['LegRide']): TripRide['boardingCall'] {
  const { route, trainNo, serviceDate, boardStopIndex: stopIndex, direction } = ride;
  if (leg.mode === 'bus' || leg.mode === 'coach') {
    return { type: 'bus', routeId: route.id, direction, stopId: leg.fromId };
  }
  const { operator } = route;
  return operator && trainNo ? { type: 'train', operator, trainNo, serviceDate, stopIndex } : null;
}

function buildPlanLeg(leg: Schemas['Leg']): TripLeg {
  const { ride } = leg;
  const delayMs = toDelayMs(ride?.delayMin ?? null);
  const stops = leg.stops.map((stop, stopIndex) => ({
    ...pickStopFields(stop),
    ...(!stop.nameZh && getPointName(stopIndex)),
    arriveAtMs: toMs(stopIndex === 0 ? leg.departAt : stop.arriveAt) - (delayMs ?? 0),
    departAtMs: toMs(stopIndex === 0 ? leg.departAt : stop.departAt) - (delayMs ?? 0),
  }));
  return {
    mode: leg.mode,
    ride: ride && {
      name: { nameZh: ride.route.nameZh, nameEn: ride.route.nameEn },
      badge: getRouteBadge(ride.route, ride.trainNo),
      colorHex: ride.route.colorHex,
      headsign: ride.headsign,
      boardingCall: getBoardingCall(leg, ride),
      isFrequent: !!ride.headwayMin && ride.headwayMin.max <= MAX_FREQUENT_HEADWAY_MIN,
      hasTimetable: true,
    },
    stops: attachPaths(stops, leg.geometry),
    distanceM: leg.distanceM,
    initialStatus: ride
      ? { delayMs, isCancelled: ride.status === 'cancelled', platform: ride.platform }
      : NO_STATUS,
  };
}

export function buildPlanTrip(plan: Schemas['TripPlan'], nowMs: number): Trip {
  return {
    id: randomUUID(),
    planId: plan.id,
    startedAtMs: nowMs,
    destinationId: getItemAt(plan.legs, -1).toId,
    legs: plan.legs.map(buildPlanLeg),
  };
}

function buildSingleRide(ride: Omit<TripLeg, 'distanceM'>, nowMs: number): Trip {
  const distanceM = Math.round(ride.stops.reduce((sum, stop) => sum + stop.pathLengthM, 0));
  const leg = { ...ride, distanceM };
  const destinationId = getLastStop(leg).stopId;
  return { id: randomUUID(), planId: null, startedAtMs: nowMs, destinationId, legs: [leg] };
}

/** A ride between two of the train's `stopIndex` values, without the calls that are cancelled. */
export function buildTrainRide(
  train: Schemas['TrainDetail'],
  { fromIndex, toIndex }: { fromIndex: number; toIndex: number },
  geometry: number[][],
  nowMs: number,
): Trip {
  const calls = train.stops.filter(
    ({ stopIndex, status }) =>
      stopIndex === fromIndex ||
      (stopIndex > fromIndex && stopIndex <= toIndex && status !== 'cancelled'),
  );
  const stops = calls.map((call) => ({
    ...pickStopFields(call),
    arriveAtMs: toMs(call.scheduledArrivalTime),
    departAtMs: toMs(call.scheduledTime),
  }));
  const { route, trainNo, destination } = train;
  const ride = {
    name: { nameZh: route.nameZh, nameEn: route.nameEn },
    badge: getRouteBadge(route, trainNo),
    colorHex: route.colorHex,
    headsign: destination,
    boardingCall: getTrainCallKey(train, fromIndex),
    isFrequent: false,
    hasTimetable: true,
  };
  const { platform } = getItemAt(calls, 0);
  const initialStatus = { delayMs: toDelayMs(train.delayMin), isCancelled: false, platform };
  return buildSingleRide(
    { mode: route.mode, ride, stops: attachPaths(stops, geometry), initialStatus },
    nowMs,
  );
}

/** A ride from the stop nearest to `position` to `stopId`; null if no earlier stop is near. */
export function buildBusRide(
  route: Schemas['BusRoute'],
  call: { direction: number; stopId: string; patternId?: string },
  position: Position,
  nowMs: number,
): Trip | null {
  const direction = route.directions.find((item) => item.direction === call.direction);
  const candidates = route.patterns
    .filter(({ id, direction }) => direction === call.direction && id === (call.patternId ?? id))
    .flatMap((pattern) => {
      const stops = pattern.stopIndexes.flatMap((index) => direction?.stops[index] ?? []);
      return stops.flatMap((stop, fromIndex) => {
        const toIndex = pattern.stopIds.indexOf(call.stopId, fromIndex + 1);
        const distanceM = measureDistanceM(stop, position);
        return toIndex < 0 ? [] : [{ pattern, stops, fromIndex, toIndex, distanceM }];
      });
    });
  const [nearest] = candidates.sort((first, second) => first.distanceM - second.distanceM);
  if (!direction || !nearest) return null;

  const { pattern, stops, fromIndex, toIndex, distanceM } = nearest;
  const rideStops = attachPaths(stops.map(pickStopFields), pattern.geometry)
    .slice(fromIndex, toIndex + 1)
    .map((stop, index) => (index === 0 ? { ...stop, path: [], pathLengthM: 0 } : stop));
  // A coach's stops can be many kilometres apart.
  const longestPathM = Math.max(...rideStops.map(({ pathLengthM }) => pathLengthM));
  if (distanceM > MAX_DISTANCE_TO_ROUTE_M + (route.isCoach ? longestPathM : 0)) return null;

  let atMs = nowMs;
  const timedStops = rideStops.map((stop) => {
    atMs += Math.round(
      stop.pathLengthM / (route.isCoach ? COACH_SPEED_M_PER_MS : BUS_SPEED_M_PER_MS),
    );
    return { ...stop, arriveAtMs: atMs, departAtMs: atMs };
  });
  const ride = {
    name: getBusBadge(route),
    badge: getBusBadge(route),
    colorHex: route.colorHex,
    headsign: getBusHeadsign(direction),
    boardingCall: null,
    isFrequent: false,
    hasTimetable: false,
  };
  const mode = route.isCoach ? 'coach' : 'bus';
  return buildSingleRide({ mode, ride, stops: timedStops, initialStatus: NO_STATUS }, nowMs);
}
