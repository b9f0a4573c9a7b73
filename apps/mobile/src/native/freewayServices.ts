import type { FreewayServices } from '../services/freeway';

export function createNativeFreewayServices(): FreewayServices {
  return {};
}
