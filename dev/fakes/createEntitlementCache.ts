import type { EntitlementCache } from '@/src/billing/Billing';
import type { KeyValueStore } from '@/src/storage/KeyValueStore';

const CACHE_KEY = 'dev/entitlement';

/** Stands in for the keychain, and keeps a fake purchase out of the real one. */
export function createEntitlementCache(keyValueStore: KeyValueStore): EntitlementCache {
  return {
    read: () => keyValueStore.getItem(CACHE_KEY),
    write: (json) => keyValueStore.setItem(CACHE_KEY, json),
  };
}
