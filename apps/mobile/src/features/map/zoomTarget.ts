import { measureDistanceM } from '../../geo/distance';
import { isInBounds } from '../../geo/camera';
import type { Position } from '../../services/location';
import type { MapBounds } from '../../services/map';

/** The rider if in view, else the station nearest the centre, which itself can be mountains. */
export function findZoomTarget(
  bounds: MapBounds,
  riderPosition: Position | undefined,
  stations: Position[],
): Position {
  if (riderPosition && isInBounds(riderPosition, bounds)) return riderPosition;
  const center = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  const [nearest = center] = stations
    .filter((station) => isInBounds(station, bounds))
    .sort((first, second) => measureDistanceM(center, first) - measureDistanceM(center, second));
  return nearest;
}
