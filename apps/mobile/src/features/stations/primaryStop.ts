import type { Schemas } from '../../api/client';

/** A metro transfer station has one stop for each line; the lowest ID represents it. */
export function isPrimaryStop({ stopId, operator, interchanges }: Schemas['Station']): boolean {
  return interchanges.every((other) => other.operator !== operator || other.stopId > stopId);
}
