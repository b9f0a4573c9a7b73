import { createVideoAds } from '../../src/features/premium/createVideoAds';
import type {
  Billing,
  PremiumServices,
  PurchaseResult,
  StoreEntitlement,
} from '../../src/services/premium';
import { createPersistedStore } from '../../src/storage/persistedStore';
import { formatIsoTime, MINUTE_MS, toMs } from '../../src/time/time';
import { devClock } from './devServer';
import { useDevState } from './devState';
import { FakeVideoPlayer } from './FakeVideoPlayer';

const DAY_MS = 24 * 60 * MINUTE_MS;
const PLAN_DURATION_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

interface FakeStoreState extends StoreEntitlement {
  nextResult: PurchaseResult;
  isReachable: boolean;
}

/** The simulated app store account. The dev menu and tests change it. */
export const useFakeStore = createPersistedStore<FakeStoreState>({
  name: 'fakeStore',
  version: 1,
  initialState: { status: 'none', expiresAt: null, nextResult: 'purchased', isReachable: true },
});

function isStoreReachable(): boolean {
  return useFakeStore.getState().isReachable && useDevState.getState().isConnected;
}

async function respondWith<Value>(value: Value): Promise<Value> {
  if (!isStoreReachable()) throw new Error('The fake store is unreachable');
  return value;
}

function getEntitlement(): Promise<StoreEntitlement> {
  const { status, expiresAt } = useFakeStore.getState();
  const isExpired = expiresAt !== null && toMs(expiresAt) <= devClock.getNow();
  return respondWith(isExpired ? { status: 'none', expiresAt: null } : { status, expiresAt });
}

const fakeBilling: Billing = {
  getEntitlement,
  restore: getEntitlement,
  getPrices: () => respondWith({ monthly: 'NT$60', yearly: 'NT$490' }),
  async purchase(plan) {
    const result = isStoreReachable() ? useFakeStore.getState().nextResult : 'failed';
    if (result === 'pending') useFakeStore.setState({ status: 'pending', expiresAt: null });
    if (result === 'purchased') {
      const expiresAt = formatIsoTime(devClock.getNow() + PLAN_DURATION_MS[plan]);
      useFakeStore.setState({ status: 'active', expiresAt });
    }
    return result;
  },
  // Stands for the rider ending the subscription in the store's settings.
  openSubscriptionSettings: async () => useFakeStore.setState({ status: 'none', expiresAt: null }),
  subscribe: (listener) => useFakeStore.subscribe(listener),
};

export function createFakePremiumServices(): PremiumServices {
  return { billing: fakeBilling, ads: createVideoAds(FakeVideoPlayer) };
}
