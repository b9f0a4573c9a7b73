import type { TFunction } from 'i18next';

import type { Position } from '../services/location';

const METRES_PER_DEGREE = 111_195;

/** Equirectangular distance, which is within 0.1% at Taiwan's scale. */
export function measureDistanceM(start: Position, end: Position): number {
  const east = (end.lon - start.lon) * Math.cos(((start.lat + end.lat) / 2) * (Math.PI / 180));
  return Math.hypot(east, end.lat - start.lat) * METRES_PER_DEGREE;
}

export function formatDistance(t: TFunction, distanceM: number): string {
  const metres = Math.round(distanceM / 10) * 10;
  if (metres < 1000) return t('common.metres', { metres });
  return t('common.kilometres', {
    kilometres: (distanceM / 1000).toFixed(metres < 10_000 ? 1 : 0),
  });
}
