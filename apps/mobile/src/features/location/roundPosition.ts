import type { Position } from '../../services/location';

// About 1 km and 10 m.
const DECIMAL_COUNTS = { city: 2, street: 4 };

/** A request carries no more precision than it needs, and GPS noise does not repeat it. */
export function roundPosition(
  { lat, lon }: Position,
  precision: keyof typeof DECIMAL_COUNTS,
): Position {
  const round = (degrees: number): number => Number(degrees.toFixed(DECIMAL_COUNTS[precision]));
  return { lat: round(lat), lon: round(lon) };
}
