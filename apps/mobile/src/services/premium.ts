import type { ComponentType } from 'react';

export type PremiumPlan = 'monthly' | 'yearly';
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface StoreEntitlement {
  /** `pending` awaits a payment or a parent's approval. */
  status: 'active' | 'pending' | 'none';
  /** The end of the paid period. Google Play does not report it. */
  expiresAt: string | null;
}

/** The app store's billing. Every function except `purchase` rejects if the store is unreachable. */
export interface Billing {
  /** Prices as the store formats them. */
  getPrices: () => Promise<Record<PremiumPlan, string>>;
  getEntitlement: () => Promise<StoreEntitlement>;
  purchase: (plan: PremiumPlan) => Promise<PurchaseResult>;
  restore: () => Promise<StoreEntitlement>;
  openSubscriptionSettings: () => Promise<void>;
  /** Reports each transaction, such as a renewal; returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/** Closing the video early counts as `failed`. */
export type RewardedResult = 'completed' | 'failed';

export interface Ads {
  hasRewarded: boolean;
  showRewarded: () => Promise<RewardedResult>;
  /** Mounted once above the navigator; it shows the video. */
  Overlay: ComponentType;
}

export interface PremiumServices {
  billing: Billing;
  ads: Ads;
}
