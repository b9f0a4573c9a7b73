import type { PremiumServices } from '../services/premium';

export function createNativePremiumServices(): PremiumServices {
  return {};
}
