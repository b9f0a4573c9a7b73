import type { Named } from '../../i18n/names';
import type { Position } from '../../services/location';

/** One end of a trip. `id` is a stop ID such as `TRA:1000`, or `lat,lon`. */
export interface Endpoint extends Named {
  id: string;
}

/** Stands for the rider's position until a request is made. */
export const CURRENT_LOCATION_ID = 'here';

/** Rounds to about 10 m, so that GPS noise does not start a new search. */
export function formatPointId({ lat, lon }: Position): string {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

export function isPointId(id: string): boolean {
  return id.includes(',');
}
