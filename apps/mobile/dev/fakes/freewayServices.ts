import type { FreewayServices } from '../../src/services/freeway';

export function createFakeFreewayServices(): FreewayServices {
  return {};
}
