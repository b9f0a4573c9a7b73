import type { PremiumServices } from '../../src/services/premium';

export function createFakePremiumServices(): PremiumServices {
  return {};
}
