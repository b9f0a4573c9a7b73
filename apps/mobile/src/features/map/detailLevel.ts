export type DetailLevel = 'island' | 'region' | 'city' | 'street';

const REGION_MIN_ZOOM = 8.8;
const CITY_MIN_ZOOM = 10.8;
const STREET_MIN_ZOOM = 12.8;

/** The island shows the main cities' stations, and a region every railway's. */
export function getDetailLevel(zoom: number): DetailLevel {
  if (zoom >= STREET_MIN_ZOOM) return 'street';
  if (zoom >= CITY_MIN_ZOOM) return 'city';
  return zoom >= REGION_MIN_ZOOM ? 'region' : 'island';
}

export function showsMetroMarkers(level: DetailLevel): boolean {
  return level === 'city' || level === 'street';
}
