export type Transaction = { transactionId: string };

export type PurchaseOutcome =
  ({ status: 'purchased' | 'already-owned' } & Transaction) | { status: 'cancelled' | 'pending' };

export type RestoreOutcome =
  ({ status: 'restored' } & Transaction) | { status: 'not-owned' | 'cancelled' };

/** The store that sells the Full version. Every call rejects when the store fails or refuses. */
export interface Billing {
  /** The localized price. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** May show the store's sign-in sheet, so only the user starts it. */
  restore(): Promise<RestoreOutcome>;
  /** Shows no sheet. Null does not prove non-ownership: the store may answer from its cache. */
  currentEntitlement(): Promise<Transaction | null>;
  /** Reports purchases that complete outside `buy`, such as a pending one that was approved. */
  onPurchase(listener: (transaction: Transaction) => void): void;
}

/** Holds the encoded entitlement. */
export interface EntitlementCache {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}
