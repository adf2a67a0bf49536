import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import type { Billing, PurchaseOutcome, RestoreOutcome, Transaction } from './Billing';

/** The non-consumable product's id in App Store Connect and in the Play Console. */
export const FULL_VERSION_PRODUCT_ID = 'howlscout_full';

type PendingRequest = {
  resolve: (outcome: PurchaseOutcome) => void;
  reject: (error: unknown) => void;
};

function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

/** Google Play refunds a purchase that is not finished; a failure is retried at the next launch. */
function finishPurchase(purchase: Purchase): Transaction {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (!isAcknowledged) finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  return { transactionId: purchase.id };
}

/** The App Store and Google Play, through expo-iap. It connects on first use. */
export class StoreBilling implements Billing {
  private readonly purchaseListeners: ((transaction: Transaction) => void)[] = [];
  private hasStoreListeners = false;
  private request: PendingRequest | null = null;

  async getPrice(): Promise<string> {
    await this.connect();
    const products = await fetchProducts({ skus: [FULL_VERSION_PRODUCT_ID], type: 'in-app' });
    const product = products?.[0];
    if (!product) throw new Error(`The store returned no product ${FULL_VERSION_PRODUCT_ID}.`);
    return product.displayPrice;
  }

  async buy(): Promise<PurchaseOutcome> {
    await this.connect();
    try {
      // The outcome arrives through the listeners; an error may also reject requestPurchase.
      return await new Promise<PurchaseOutcome>((resolve, reject) => {
        this.request = { resolve, reject };
        requestPurchase({
          type: 'in-app',
          request: {
            apple: { sku: FULL_VERSION_PRODUCT_ID },
            google: { skus: [FULL_VERSION_PRODUCT_ID] },
          },
        }).then((result) => [result ?? []].flat().forEach(this.handlePurchase), reject);
      });
    } catch (error) {
      return await this.convertErrorToOutcome(error);
    } finally {
      this.request = null;
    }
  }

  async restore(): Promise<RestoreOutcome> {
    await this.connect();
    try {
      await restorePurchases();
    } catch (error) {
      if (getErrorCode(error) === ErrorCode.UserCancelled) return { status: 'cancelled' };
      throw error;
    }
    const transaction = await this.currentEntitlement();
    return transaction ? { status: 'restored', ...transaction } : { status: 'not-owned' };
  }

  async currentEntitlement(): Promise<Transaction | null> {
    await this.connect();
    const purchase = (await getAvailablePurchases()).find(
      ({ productId, purchaseState }) =>
        productId === FULL_VERSION_PRODUCT_ID && purchaseState === 'purchased',
    );
    return purchase ? finishPurchase(purchase) : null;
  }

  onPurchase(listener: (transaction: Transaction) => void): void {
    this.purchaseListeners.push(listener);
  }

  /** initConnection returns at once when connected, and reconnects after Play has dropped it. */
  private async connect(): Promise<void> {
    if (!this.hasStoreListeners) {
      this.hasStoreListeners = true;
      purchaseUpdatedListener(this.handlePurchase);
      purchaseErrorListener((error) => this.request?.reject(error));
    }
    if (!(await initConnection())) throw new Error('initConnection returned false.');
  }

  private readonly handlePurchase = (purchase: Purchase): void => {
    if (purchase.productId !== FULL_VERSION_PRODUCT_ID) return;
    if (purchase.purchaseState === 'pending') this.request?.resolve({ status: 'pending' });
    if (purchase.purchaseState !== 'purchased') return;
    const transaction = finishPurchase(purchase);
    this.purchaseListeners.forEach((listener) => listener(transaction));
    this.request?.resolve({ status: 'purchased', ...transaction });
  };

  private async convertErrorToOutcome(error: unknown): Promise<PurchaseOutcome> {
    const code = getErrorCode(error);
    if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
      return { status: 'pending' };
    }
    const transaction = code === ErrorCode.AlreadyOwned && (await this.currentEntitlement());
    if (transaction) return { status: 'already-owned', ...transaction };
    throw error;
  }
}
