import { createPersistedStore } from '../../storage/persistedStore';
import { toMs } from '../../time/time';

export interface Entitlement {
  tier: 'free' | 'premium';
  expiresAt: string | null;
  adFreeUntil: string | null;
}

export const useEntitlement = createPersistedStore<Entitlement>({
  name: 'entitlement',
  version: 1,
  initialState: { tier: 'free', expiresAt: null, adFreeUntil: null },
});

export function isPremium({ tier, expiresAt }: Entitlement, nowMs: number): boolean {
  return tier === 'premium' && (expiresAt === null || nowMs < toMs(expiresAt));
}
