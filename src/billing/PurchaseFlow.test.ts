import { FakeBilling } from '@/dev/billing.fake';
import { createEntitlementCache } from '@/dev/fakes/createEntitlementCache';
import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';

import { EntitlementStore } from './EntitlementStore';
import { PurchaseFlow, STORE_TIMEOUT_MS } from './PurchaseFlow';

let billing, keyValueStore, entitlement, flow;

const isFull = () => entitlement.state.getState().full;
const getLastStatus = () => flow.state.getState().lastStatus;

async function runAction(action, durationMs = 0) {
  void flow[action]();
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  billing = new FakeBilling();
  keyValueStore = new MemoryKeyValueStore();
  entitlement = new EntitlementStore(billing, createEntitlementCache(keyValueStore));
  flow = new PurchaseFlow(billing, entitlement);
});

test.each([
  ['purchased', true],
  ['cancelled', false],
  ['pending', false],
])('a payment that ends as %s leaves Full at %s', async (paymentResult, expectedIsFull) => {
  billing.paymentResult = paymentResult;
  await runAction('buy');
  expect([getLastStatus(), isFull()]).toEqual([paymentResult, expectedIsFull]);
});

test('buying what the account already owns unlocks Full', async () => {
  billing.isOwned = true;
  await runAction('buy');
  expect([getLastStatus(), isFull()]).toEqual(['already-owned', true]);
});

test('time in the payment sheet does not count toward the timeout', async () => {
  billing.paymentDurationMs = 4 * STORE_TIMEOUT_MS;
  await runAction('buy', billing.paymentDurationMs + 1);
  expect(getLastStatus()).toBe('purchased');
});

test('a double tap opens one payment sheet', async () => {
  const buy = jest.spyOn(billing, 'buy');
  await Promise.all([runAction('buy'), runAction('buy')]);
  expect(buy).toHaveBeenCalledTimes(1);
});

test('a purchase unlocks Full when the cache cannot be written', async () => {
  keyValueStore.remainingWriteCount = 0;
  await runAction('buy');
  expect(isFull()).toBe(true);
});

describe('with Full cached and a store account that does not own it', () => {
  beforeEach(() => entitlement.grant({ transactionId: 'refunded' }));

  test.each(['unreachable', 'refused'])('a restore that is %s keeps Full', async (failMode) => {
    billing.failMode = failMode;
    await runAction('restore', STORE_TIMEOUT_MS);
    expect([getLastStatus(), isFull()]).toEqual(['unreachable', true]);
  });

  test('the refresh at launch keeps Full', async () => {
    await entitlement.refreshFromStore();
    expect(isFull()).toBe(true);
  });

  test('a successful restore clears Full', async () => {
    await runAction('restore');
    expect([getLastStatus(), isFull()]).toEqual(['not-owned', false]);
  });
});
