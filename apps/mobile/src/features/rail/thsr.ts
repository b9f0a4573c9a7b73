import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { parseStopId } from '../stations/stopId';
import type { Departure } from './calls';
import type { RailwayBoardData } from './queries';

export function isThsrDeparture(row: Departure): row is Schemas['ThsrDeparture'] {
  return 'onwardStops' in row;
}

export function listDestinations(
  board: RailwayBoardData | undefined,
): Schemas['ThsrDestination'][] {
  return board && 'destinations' in board ? board.destinations : [];
}

export function findOnwardStop(
  row: Schemas['ThsrDeparture'],
  stopId: string,
): Schemas['OnwardStop'] | undefined {
  const { stationId } = parseStopId(stopId);
  return row.onwardStops.find((stop) => stop.stationId === stationId);
}

/** Only THSR's rows can be narrowed by destination; any other row passes. */
export function servesDestination(row: Departure, stopId: string | undefined): boolean {
  return !stopId || !isThsrDeparture(row) || !!findOnwardStop(row, stopId);
}

/** `[1, 10, 11, 12]` becomes `1, 10–12`. */
export function formatCarNumbers(cars: number[]): string {
  return cars
    .filter((car) => !cars.includes(car - 1))
    .map((firstCar) => {
      let lastCar = firstCar;
      while (cars.includes(lastCar + 1)) lastCar += 1;
      return lastCar === firstCar ? `${firstCar}` : `${firstCar}–${lastCar}`;
    })
    .join(', ');
}

export function formatNonReservedCars(t: TFunction, cars: number[] | null): string | null {
  return cars && t('rail.thsr.nonReservedCars', { cars: formatCarNumbers(cars) });
}

export function formatStoppingType(t: TFunction, type: Departure['stoppingType']): string | null {
  return type && t(`rail.thsr.stoppingTypes.${type}`, { defaultValue: '' });
}
