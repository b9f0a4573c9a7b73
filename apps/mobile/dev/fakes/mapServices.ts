import type { MapServices } from '../../src/services/map';

export function createFakeMapServices(): MapServices {
  return {};
}
