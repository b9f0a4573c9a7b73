import { useState } from 'react';

import type { PremiumPlan, PurchaseResult } from '../../services/premium';
import { useServices } from '../../services/services';
import { saveStoreEntitlement } from './subscription';

export type BillingOutcome = PurchaseResult | 'restored' | 'nothingToRestore' | 'storeUnavailable';

interface Purchase {
  isBusy: boolean;
  outcome: BillingOutcome | undefined;
  purchasePlan: (plan: PremiumPlan) => void;
  restorePurchase: () => void;
  manageSubscription: () => void;
}

/** Runs one store request at a time and keeps its outcome for the screen to show. */
export function usePurchase(): Purchase {
  const { billing, clock, haptics } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<BillingOutcome>();

  const runRequest = (request: () => Promise<BillingOutcome | undefined>): void => {
    setIsBusy(true);
    setOutcome(undefined);
    request()
      .then(setOutcome, () => setOutcome('storeUnavailable'))
      .finally(() => setIsBusy(false));
  };
  return {
    isBusy,
    outcome,
    purchasePlan: (plan) =>
      runRequest(async () => {
        const result = await billing.purchase(plan);
        if (result === 'purchased') {
          // The rider has paid, so Premium starts even if the follow-up query fails.
          const entitlement = await billing.getEntitlement().catch(() => null);
          const expiresAt = entitlement?.expiresAt ?? null;
          saveStoreEntitlement({ status: 'active', expiresAt }, clock.getNow());
          haptics.play('success');
        }
        return result;
      }),
    restorePurchase: () =>
      runRequest(async () => {
        const entitlement = await billing.restore();
        saveStoreEntitlement(entitlement, clock.getNow());
        return ({ active: 'restored', pending: 'pending', none: 'nothingToRestore' } as const)[
          entitlement.status
        ];
      }),
    manageSubscription: () =>
      runRequest(() => billing.openSubscriptionSettings().then(() => undefined)),
  };
}
