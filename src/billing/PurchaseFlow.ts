import { createStore } from 'zustand/vanilla';

import { memoizeByServices } from '@/src/services/memoizeByServices';

import type { Billing, PurchaseOutcome, RestoreOutcome } from './Billing';
import { getEntitlementStore, type EntitlementStore } from './EntitlementStore';

export const STORE_TIMEOUT_MS = 15_000;

type StoreAction = 'buy' | 'restore';
export type PurchaseStatus = (PurchaseOutcome | RestoreOutcome)['status'] | 'unreachable';

type PurchaseFlowState = {
  price: string | null;
  isLoadingPrice: boolean;
  runningAction: StoreAction | null;
  lastStatus: PurchaseStatus | null;
};

/** The price, Buy and Restore Purchases, as Settings and the upgrade sheet show them. */
export class PurchaseFlow {
  readonly state = createStore<PurchaseFlowState>(() => ({
    price: null,
    isLoadingPrice: false,
    runningAction: null,
    lastStatus: null,
  }));

  constructor(
    private readonly billing: Billing,
    private readonly entitlement: EntitlementStore,
  ) {}

  /** Call when the offer comes into view: clears the last message and fetches a missing price. */
  async prepareOffer(): Promise<void> {
    const { price, isLoadingPrice } = this.state.getState();
    this.state.setState({ lastStatus: null });
    if (price !== null || isLoadingPrice || this.entitlement.state.getState().full) return;
    this.state.setState({ isLoadingPrice: true });
    await this.reachStore().catch(() => this.state.setState({ lastStatus: 'unreachable' }));
    this.state.setState({ isLoadingPrice: false });
  }

  buy(): Promise<void> {
    return this.runAction('buy');
  }

  restore(): Promise<void> {
    return this.runAction('restore');
  }

  /**
   * The timeout covers only reaching the store, never the user's time in its payment or sign-in
   * sheet. Reaching it first also keeps an offline "not owned" from revoking the Full version.
   */
  private async runAction(action: StoreAction): Promise<void> {
    if (this.state.getState().runningAction) return;
    this.state.setState({ runningAction: action, lastStatus: null });
    try {
      await this.reachStore();
      const outcome = await this.billing[action]();
      if ('transactionId' in outcome) await this.entitlement.grant(outcome);
      if (outcome.status === 'not-owned') await this.entitlement.revoke();
      this.state.setState({ runningAction: null, lastStatus: outcome.status });
    } catch {
      this.state.setState({ runningAction: null, lastStatus: 'unreachable' });
    }
  }

  private async reachStore(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      const error = new Error(`getPrice did not answer within ${STORE_TIMEOUT_MS} ms.`);
      timer = setTimeout(() => reject(error), STORE_TIMEOUT_MS);
    });
    const price = await Promise.race([this.billing.getPrice(), timeout]).finally(() =>
      clearTimeout(timer),
    );
    this.state.setState({ price });
  }
}

export const getPurchaseFlow = memoizeByServices(
  (services) => new PurchaseFlow(services.billing, getEntitlementStore(services)),
);
