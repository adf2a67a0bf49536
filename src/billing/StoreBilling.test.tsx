import * as iap from 'expo-iap';

import { FULL_VERSION_PRODUCT_ID, StoreBilling } from './StoreBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = { id: 'order-1', productId: FULL_VERSION_PRODUCT_ID, purchaseState: 'purchased' };

const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function buyWithStoreResponse(respond) {
  iap.requestPurchase.mockImplementation(async () => void respond());
  return new StoreBilling().buy();
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.finishTransaction.mockResolvedValue(undefined);
  iap.restorePurchases.mockResolvedValue(undefined);
  iap.getAvailablePurchases.mockResolvedValue([]);
});

test('the price is the store’s localized text', async () => {
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '¥1,500' }]);
  await expect(new StoreBilling().getPrice()).resolves.toBe('¥1,500');
});

test('an empty product list is a failure', async () => {
  iap.fetchProducts.mockResolvedValue([]);
  await expect(new StoreBilling().getPrice()).rejects.toThrow(FULL_VERSION_PRODUCT_ID);
});

test('a purchase from the listener resolves buy', async () => {
  await expect(buyWithStoreResponse(() => emitPurchase(PURCHASE))).resolves.toEqual({
    status: 'purchased',
    transactionId: 'order-1',
  });
});

test('a purchase returned by requestPurchase resolves buy', async () => {
  iap.requestPurchase.mockResolvedValue([PURCHASE]);
  await expect(new StoreBilling().buy()).resolves.toMatchObject({ status: 'purchased' });
});

test('a purchase is finished as a non-consumable', async () => {
  await buyWithStoreResponse(() => emitPurchase(PURCHASE));
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('a pending purchase is not finished', async () => {
  const outcome = await buyWithStoreResponse(() =>
    emitPurchase({ ...PURCHASE, purchaseState: 'pending' }),
  );
  expect(outcome).toEqual({ status: 'pending' });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already-owned'],
])('the error %s is the outcome %s', async (code, status) => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  await expect(buyWithStoreResponse(() => emitError(code))).resolves.toMatchObject({ status });
});

test('any other error rejects buy', async () => {
  await expect(buyWithStoreResponse(() => emitError('network-error'))).rejects.toEqual({
    code: 'network-error',
  });
});

test('a purchase outside buy reaches onPurchase', async () => {
  const billing = new StoreBilling();
  const listener = jest.fn();
  billing.onPurchase(listener);
  await billing.currentEntitlement();

  emitPurchase(PURCHASE);

  expect(listener).toHaveBeenCalledWith({ transactionId: 'order-1' });
});

test.each([
  [false, 1],
  [true, 0],
])('an owned purchase with isAcknowledgedAndroid %s is finished %d times', async (flag, count) => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: flag }]);
  await new StoreBilling().currentEntitlement();
  expect(iap.finishTransaction).toHaveBeenCalledTimes(count);
});

test('a pending purchase is not restored', async () => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);
  await expect(new StoreBilling().restore()).resolves.toEqual({ status: 'not-owned' });
});

test('a failed sync rejects restore and does not report not-owned', async () => {
  iap.restorePurchases.mockRejectedValue({ code: 'sync-error' });
  await expect(new StoreBilling().restore()).rejects.toEqual({ code: 'sync-error' });
});
