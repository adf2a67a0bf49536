import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { EntitlementCache } from './Billing';

const ENTITLEMENT_KEY = 'entitlement';
/** The default class is unreadable while the phone is locked, as it often is during a take. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureEntitlementCache: EntitlementCache = {
  read: () => getItemAsync(ENTITLEMENT_KEY, KEYCHAIN_OPTIONS),
  write: (json) => setItemAsync(ENTITLEMENT_KEY, json, KEYCHAIN_OPTIONS),
};
