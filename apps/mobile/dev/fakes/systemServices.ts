import type { SystemServices } from '../../src/services/system';

export function createFakeSystemServices(): SystemServices {
  return {};
}
