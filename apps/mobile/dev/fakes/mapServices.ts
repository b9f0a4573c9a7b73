import type { MapServices } from '../../src/services/map';

/** A device without a map key, on which every map is the SVG one. */
export function createFakeMapServices(): MapServices {
  return { TileMapView: null };
}
