import type { Billing, PurchaseOutcome, RestoreOutcome, Transaction } from '@/src/billing/Billing';

const TRANSACTION: Transaction = { transactionId: 'fake-transaction' };

export class FakeBilling implements Billing {
  /** Time that the store takes to answer each call. */
  delayMs = 0;
  /** Time that the user spends in the payment sheet. */
  paymentDurationMs = 0;
  /** `unreachable` never answers; `refused` rejects. */
  failMode: 'unreachable' | 'refused' | null = null;
  isOwned = false;
  paymentResult: 'purchased' | 'cancelled' | 'pending' = 'purchased';
  private isKnownOnDevice = false;
  private readonly purchaseListeners: ((transaction: Transaction) => void)[] = [];

  async getPrice(): Promise<string> {
    await this.waitForStore();
    return '$9.99';
  }

  async buy(): Promise<PurchaseOutcome> {
    await this.waitForStore();
    if (this.isOwned) return { status: 'already-owned', ...TRANSACTION };
    await waitForMs(this.paymentDurationMs);
    if (this.paymentResult !== 'purchased') return { status: this.paymentResult };
    this.isOwned = true;
    return { status: 'purchased', ...TRANSACTION };
  }

  async restore(): Promise<RestoreOutcome> {
    await this.waitForStore();
    return this.isOwned ? { status: 'restored', ...TRANSACTION } : { status: 'not-owned' };
  }

  /** Like a new phone's store, it knows of no purchase until the user restores. */
  async currentEntitlement(): Promise<Transaction | null> {
    await this.waitForStore();
    return this.isOwned && this.isKnownOnDevice ? TRANSACTION : null;
  }

  onPurchase(listener: (transaction: Transaction) => void): void {
    this.purchaseListeners.push(listener);
  }

  /** Completes a purchase outside `buy`, as the approval of a pending one does. */
  completePurchase(): void {
    this.isOwned = true;
    this.isKnownOnDevice = true;
    this.purchaseListeners.forEach((listener) => listener(TRANSACTION));
  }

  private async waitForStore(): Promise<void> {
    if (this.failMode === 'unreachable') await new Promise(() => {});
    await waitForMs(this.delayMs);
    if (this.failMode === 'refused') throw new Error('FakeBilling.failMode is "refused".');
  }
}

async function waitForMs(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}
