/** The dev server's clock and fault switches. */
import { createClock } from '../../src/services/clock';

export const FAULTS = [
  'none',
  'delay',
  'timeout',
  'serverError',
  'rateLimit',
  'unauthorized',
  'emptyBody',
  'htmlBody',
  'truncatedBody',
  'malformedRow',
  'stale',
] as const;

export interface ServerControls {
  now: string;
  fault: (typeof FAULTS)[number];
}

let clockOffsetMs = 0;

/** Follows the dev server's clock once `requestControls` has resolved. */
export const devClock = createClock(() => Date.now() + clockOffsetMs);

/** Reads the controls, after applying `change` if it is given. */
export async function requestControls(
  apiUrl: string,
  change?: Partial<ServerControls>,
): Promise<ServerControls> {
  const response = await fetch(
    `${apiUrl}/dev/controls`,
    change && {
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(change),
    },
  );
  if (!response.ok) throw new Error(`/dev/controls returned ${response.status}`);
  const controls = (await response.json()) as ServerControls;
  clockOffsetMs = Date.parse(controls.now) - Date.now();
  return controls;
}
