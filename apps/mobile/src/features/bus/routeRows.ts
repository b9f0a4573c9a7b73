/** The rows of the Bus Route screen: one direction's stops with their estimates and buses. */
import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import type { Position } from '../../services/location';
import type { BusEstimate } from './busStatus';

type BusRoute = Schemas['BusRoute'];
type Vehicle = Schemas['BusVehicle'];

const MAX_NEAREST_STOP_DISTANCE_M = 1000;

export interface RouteRow {
  stop: Schemas['BusRouteStop'];
  /** Identifies the row; a loop repeats a stop. */
  stopIndex: number;
  estimate: BusEstimate | undefined;
  /** Those that stand at the stop or are on their way to it. */
  vehicles: Vehicle[];
}

/** `direction` can be any text from a link; the route's first direction is the default. */
export function findDirection(
  route: BusRoute,
  direction: number | string | undefined,
): Schemas['BusDirection'] | undefined {
  return (
    route.directions.find((item) => String(item.direction) === String(direction)) ??
    route.directions[0]
  );
}

/** With `pattern`, only its stops, and only the estimates and buses confirmed for it. */
export function listRouteRows(
  route: BusRoute,
  { direction, stops }: Schemas['BusDirection'],
  pattern: Schemas['BusPattern'] | undefined,
  live: Schemas['BusEstimates'] | undefined,
): RouteRow[] {
  const isShown = (item: BusEstimate | Vehicle): boolean =>
    item.direction === direction && (!pattern || item.patternId === pattern.id);
  const estimates = live?.estimates.filter(isShown) ?? [];
  const vehicles = live?.vehicles.filter(isShown) ?? [];
  return stops
    .map((stop, stopIndex) => ({
      stop,
      stopIndex,
      estimate: estimates.find((estimate) => estimate.stopIndex === stopIndex),
      vehicles: vehicles.filter(
        (bus) => getVehicleStopIndex(route, stops.length, bus) === stopIndex,
      ),
    }))
    .filter(({ stopIndex }) => !pattern || pattern.stopIndexes.includes(stopIndex));
}

/** A moving bus belongs to the next stop of its own pattern, which can skip rows. */
function getVehicleStopIndex(route: BusRoute, stopCount: number, vehicle: Vehicle): number {
  if (vehicle.isAtStop) return vehicle.stopIndex;
  const pattern = route.patterns.find(({ id }) => id === vehicle.patternId);
  if (!pattern) return Math.min(vehicle.stopIndex + 1, stopCount - 1);
  return pattern.stopIndexes.find((index) => index > vehicle.stopIndex) ?? vehicle.stopIndex;
}

/** Undefined if no stop is within walking distance. */
export function findNearestRow(
  rows: RouteRow[],
  position: Position | undefined,
): { row: RouteRow; distanceM: number } | undefined {
  if (!position) return undefined;
  return rows
    .map((row) => ({ row, distanceM: measureDistanceM(position, row.stop) }))
    .filter(({ distanceM }) => distanceM <= MAX_NEAREST_STOP_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}
