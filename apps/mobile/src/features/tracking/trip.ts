import type { Schemas } from '../../api/client';
import type { Named } from '../../i18n/names';
import type { Position } from '../../services/location';
import type { TravelMode } from '../history/record';

export interface TripStop extends Named, Position {
  stopId: string;
  /** By the timetable, without any delay. */
  arriveAtMs: number;
  departAtMs: number;
  /** The [lon, lat] pairs from the previous stop to this one; empty at a leg's first stop. */
  path: number[][];
  pathLengthM: number;
}

export interface TrainCallKey {
  type: 'train';
  operator: Schemas['Operator'];
  trainNo: string;
  serviceDate: string;
  stopIndex: number;
}

export interface BusCallKey {
  type: 'bus';
  routeId: string;
  direction: number;
  stopId: string;
  patternId?: string;
}

export interface TripRide {
  name: Named;
  badge: Named;
  colorHex: string;
  headsign: Named;
  /** Where the rider boards; null if the vehicle has no live feed. */
  boardingCall: TrainCallKey | BusCallKey | null;
  /** Another vehicle follows within minutes, so a transfer to it cannot be missed. */
  isFrequent: boolean;
  /** False when the times are derived from distance. Such a ride starts on board. */
  hasTimetable: boolean;
}

/** What the live feed last said about a ride. */
export interface RideStatus {
  delayMs: number | null;
  isCancelled: boolean;
  platform: string | null;
}

export interface TripLeg {
  mode: TravelMode;
  /** Null for a walk, scooter or car leg. */
  ride: TripRide | null;
  /** At least two. */
  stops: TripStop[];
  distanceM: number;
  initialStatus: RideStatus;
}

/** The part of a tracked trip that never changes. */
export interface Trip {
  id: string;
  planId: string | null;
  startedAtMs: number;
  /** A planner endpoint: a stop ID or `lat,lon`. */
  destinationId: string;
  legs: TripLeg[];
}

export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`index=${index} is outside ${items.length} items`);
  return item;
}

export function getFirstStop(leg: TripLeg): TripStop {
  return getItemAt(leg.stops, 0);
}

export function getLastStop(leg: TripLeg): TripStop {
  return getItemAt(leg.stops, -1);
}

export function getDestination(trip: Trip): TripStop {
  return getLastStop(getItemAt(trip.legs, -1));
}

export function isRailLeg({ mode }: TripLeg): boolean {
  return ['tra', 'thsr', 'metro', 'afr'].includes(mode);
}
