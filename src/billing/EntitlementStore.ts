import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { useServices } from '@/src/services/ServicesContext';
import { decodeRecord, encodeRecord } from '@/src/storage/recordCodec';

import type { Billing, EntitlementCache, Transaction } from './Billing';
import { getAllowances, type Allowances } from './freeLimits';

const entitlementSchema = z.object({
  full: z.boolean(),
  transactionId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const FREE_ENTITLEMENT: Entitlement = { full: false, transactionId: null, verifiedAt: null };

/** Whether the user owns the Full version, cached so that it is known offline. */
export class EntitlementStore {
  readonly state = createStore<Entitlement>(() => FREE_ENTITLEMENT);

  constructor(
    private readonly billing: Billing,
    private readonly cache: EntitlementCache,
  ) {
    billing.onPurchase((transaction) => void this.grant(transaction));
  }

  async loadCache(): Promise<void> {
    const cachedEntitlement = decodeRecord(entitlementSchema, await this.cache.read());
    if (cachedEntitlement?.full) this.state.setState(cachedEntitlement);
  }

  /** Picks up a purchase that completed while the app was closed. It never revokes. */
  async refreshFromStore(): Promise<void> {
    const transaction = await this.billing.currentEntitlement().catch(() => null);
    if (transaction) await this.grant(transaction);
  }

  grant({ transactionId }: Transaction): Promise<void> {
    return this.save({ full: true, transactionId, verifiedAt: new Date().toISOString() });
  }

  revoke(): Promise<void> {
    return this.save(FREE_ENTITLEMENT);
  }

  getAllowances(): Allowances {
    return getAllowances(this.state.getState().full);
  }

  private async save(entitlement: Entitlement): Promise<void> {
    this.state.setState(entitlement);
    // The store keeps the purchase, and refreshFromStore repeats this write at the next launch.
    await this.cache.write(encodeRecord(entitlementSchema, entitlement)).catch(() => {});
  }
}

export const getEntitlementStore = memoizeByServices(
  ({ billing, entitlementCache }) => new EntitlementStore(billing, entitlementCache),
);

export function useIsFull(): boolean {
  return useStore(getEntitlementStore(useServices()).state, ({ full }) => full);
}

export function useAllowances(): Allowances {
  return getAllowances(useIsFull());
}
