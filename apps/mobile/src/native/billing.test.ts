import '../../test/libraryMocks/premium';

import * as Store from 'expo-iap';

import { createNativeBilling } from './billing';

const store = jest.mocked(Store);
const billing = createNativeBilling({
  productIds: { monthly: 'month', yearly: 'year' },
  androidPackage: 'tw.daohang.app',
});
const PURCHASE = { productId: 'year', purchaseState: 'purchased' };

beforeEach(() => {
  jest.clearAllMocks();
  store.fetchProducts.mockResolvedValue([
    { id: 'month', type: 'subs', displayPrice: 'NT$60' },
    {
      id: 'year',
      type: 'subs',
      displayPrice: 'NT$490',
      subscriptionOffers: [{ offerTokenAndroid: 'offer' }],
    },
  ]);
});

function emitOnRequest(listener: jest.Mock, event: object) {
  store.requestPurchase.mockImplementationOnce(async () => listener.mock.lastCall[0](event));
}

test('prices come from the store', async () => {
  expect(await billing.getPrices()).toEqual({ monthly: 'NT$60', yearly: 'NT$490' });
});

test('a product that the store lacks is an error that names it', async () => {
  store.fetchProducts.mockResolvedValue([]);

  await expect(billing.getPrices()).rejects.toThrow('productId=month');
});

test('a purchase names the product for both stores', async () => {
  emitOnRequest(store.purchaseUpdatedListener, PURCHASE);

  expect(await billing.purchase('yearly')).toBe('purchased');
  expect(store.requestPurchase.mock.lastCall[0].request).toEqual({
    apple: { sku: 'year' },
    google: { skus: ['year'], subscriptionOffers: [{ sku: 'year', offerToken: 'offer' }] },
  });
});

test('an unpaid purchase is pending', async () => {
  emitOnRequest(store.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });

  expect(await billing.purchase('yearly')).toBe('pending');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
  ['network-error', 'failed'],
])('the error %s makes a purchase %s', async (code, expected) => {
  emitOnRequest(store.purchaseErrorListener, { code });

  expect(await billing.purchase('yearly')).toBe(expected);
});

test('a purchase fails when the store is unreachable', async () => {
  store.initConnection.mockRejectedValueOnce(new Error('unavailable'));

  expect(await billing.purchase('yearly')).toBe('failed');
});

test.each([
  [{ ...PURCHASE, expirationDateIOS: Date.UTC(2028, 2, 8) }, 'active', '2028-03-08T00:00:00.000Z'],
  [PURCHASE, 'active', null],
  [{ ...PURCHASE, purchaseState: 'pending' }, 'pending', null],
  [{ ...PURCHASE, productId: 'other' }, 'none', null],
])('the purchase %j is %s', async (purchase, status, expiresAt) => {
  store.getAvailablePurchases.mockResolvedValueOnce([purchase]);

  expect(await billing.getEntitlement()).toEqual({ status, expiresAt });
});

test.each([
  [{ ...PURCHASE, isAcknowledgedAndroid: false }, 1],
  [{ ...PURCHASE, isAcknowledgedAndroid: true }, 0],
  [{ ...PURCHASE, purchaseState: 'pending' }, 0],
])('the purchase %j is finished %i times', async (purchase, expectedCount) => {
  store.getAvailablePurchases.mockResolvedValueOnce([purchase]);

  await billing.getEntitlement();

  expect(store.finishTransaction).toHaveBeenCalledTimes(expectedCount);
});

test('a renewal is finished and reported', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);

  store.purchaseUpdatedListener.mock.lastCall[0](PURCHASE);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('restoring finds a purchase that only a sync reveals', async () => {
  store.restorePurchases.mockImplementationOnce(async () => {
    store.getAvailablePurchases.mockResolvedValueOnce([PURCHASE]);
  });

  expect((await billing.restore()).status).toBe('active');
});
