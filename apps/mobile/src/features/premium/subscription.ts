import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { useIsConnected } from '../../api/useIsConnected';
import type { StoreEntitlement } from '../../services/premium';
import { useServices } from '../../services/services';
import { formatIsoTime, MINUTE_MS, toMs } from '../../time/time';
import { useEntitlement, useIsPremium } from './entitlement';

/** How long Premium lasts without reaching the store, when the store gave no future expiry. */
const GRACE_PERIOD_MS = 3 * 24 * 60 * MINUTE_MS;

/** The store's latest answer since launch. */
export const useStoreEntitlement = create<StoreEntitlement>(() => ({
  status: 'none',
  expiresAt: null,
}));

export function saveStoreEntitlement(storeEntitlement: StoreEntitlement, nowMs: number): void {
  useStoreEntitlement.setState(storeEntitlement);
  const { status, expiresAt } = storeEntitlement;
  if (status !== 'active') {
    useEntitlement.setState({ tier: 'free' });
    return;
  }
  const hasFutureExpiry = expiresAt !== null && toMs(expiresAt) > nowMs;
  useEntitlement.setState({
    tier: 'premium',
    expiresAt: hasFutureExpiry ? expiresAt : formatIsoTime(nowMs + GRACE_PERIOD_MS),
  });
}

/** Asks the store on launch, foreground, reconnection, each transaction and the cached expiry. */
export function useEntitlementSync(): void {
  const { billing, clock } = useServices();
  const isConnected = useIsConnected();
  const isPremium = useIsPremium();
  useEffect(() => {
    const refreshEntitlement = (): void => {
      billing.getEntitlement().then(
        (storeEntitlement) => saveStoreEntitlement(storeEntitlement, clock.getNow()),
        // The cached entitlement applies while the store is unreachable.
        () => undefined,
      );
    };
    refreshEntitlement();
    const unsubscribe = billing.subscribe(refreshEntitlement);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshEntitlement();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [billing, clock, isConnected, isPremium]);
}
