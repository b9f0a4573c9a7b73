import type { Named } from '../../i18n/names';

/** One end of a trip. `id` is a stop ID such as `TRA:1000`, or `lat,lon`. */
export interface Endpoint extends Named {
  id: string;
}
