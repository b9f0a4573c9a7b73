import { createPersistedStore } from '../../storage/persistedStore';
import { toMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';

export interface Entitlement {
  tier: 'free' | 'premium';
  /** Kept after Premium ends, which tells a former subscriber from a new rider. */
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

export function useIsPremium(): boolean {
  const entitlement = useEntitlement();
  return useClockValue((nowMs) => isPremium(entitlement, nowMs));
}

/** Whether today's rewarded video has been watched. */
export function useIsAdFreeToday(): boolean {
  const adFreeUntil = useEntitlement((entitlement) => entitlement.adFreeUntil);
  return useClockValue((nowMs) => adFreeUntil !== null && nowMs <= toMs(adFreeUntil));
}

/** Removes ads through 23:59 of the phone's local day, not Taipei's. */
export function grantAdFreeDay(nowMs: number): void {
  const endOfDay = new Date(nowMs);
  endOfDay.setHours(23, 59, 59, 999);
  useEntitlement.setState({ adFreeUntil: endOfDay.toISOString() });
}
