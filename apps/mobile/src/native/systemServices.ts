import type { SystemServices } from '../services/system';

export function createNativeSystemServices(): SystemServices {
  return {};
}
