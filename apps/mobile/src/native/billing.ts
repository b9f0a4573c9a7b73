import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';

import type { Billing, PremiumPlan, PurchaseResult, StoreEntitlement } from '../services/premium';

export interface BillingSettings {
  productIds: Record<PremiumPlan, string>;
  androidPackage: string | undefined;
}

function toPurchaseResult(error: { code?: string }): PurchaseResult {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    case ErrorCode.AlreadyOwned:
      return 'purchased';
    default:
      return 'failed';
  }
}

/** Google Play refunds a purchase that stays unacknowledged; StoreKit keeps redelivering one. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledged) return;
  // A failure must not withhold Premium; the next `getEntitlement` retries.
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/** The store reports the outcome as an event, and some failures as a rejection too. */
function requestSubscription(product: ProductSubscription): Promise<PurchaseResult> {
  const sku = product.id;
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  return new Promise((resolve) => {
    const settle = (result: PurchaseResult): void => {
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    };
    const subscriptions = [
      purchaseUpdatedListener(({ productId, purchaseState }) => {
        if (productId === sku) settle(purchaseState === 'purchased' ? 'purchased' : 'pending');
      }),
      purchaseErrorListener((error) => settle(toPurchaseResult(error))),
    ];
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku },
        google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : null },
      },
    }).catch((error: { code?: string }) => settle(toPurchaseResult(error)));
  });
}

export function createNativeBilling({ productIds, androidPackage }: BillingSettings): Billing {
  async function loadProduct(plan: PremiumPlan): Promise<ProductSubscription> {
    await initConnection();
    const products = await fetchProducts({ skus: [productIds[plan]], type: 'subs' });
    const product = products?.find(({ id }) => id === productIds[plan]);
    if (product?.type !== 'subs') {
      throw new Error(`The store has no subscription with productId=${productIds[plan]}`);
    }
    return product;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await initConnection();
    const purchases = (await getAvailablePurchases()).filter(({ productId }) =>
      Object.values(productIds).includes(productId),
    );
    await Promise.all(purchases.map(finishPurchase));
    const active = purchases.find(({ purchaseState }) => purchaseState === 'purchased');
    if (!active) {
      const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
      return { status: isPending ? 'pending' : 'none', expiresAt: null };
    }
    const expiresAtMs = 'expirationDateIOS' in active ? active.expirationDateIOS : null;
    return {
      status: 'active',
      expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
    };
  }

  return {
    getEntitlement,
    getPrices: async () => ({
      monthly: (await loadProduct('monthly')).displayPrice,
      yearly: (await loadProduct('yearly')).displayPrice,
    }),
    purchase: (plan) => loadProduct(plan).then(requestSubscription, () => 'failed' as const),
    async restore() {
      await initConnection();
      await restorePurchases();
      return getEntitlement();
    },
    openSubscriptionSettings: () => deepLinkToSubscriptions({ packageNameAndroid: androidPackage }),
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(
        (purchase) => void finishPurchase(purchase).then(listener),
      );
      return () => subscription.remove();
    },
  };
}
