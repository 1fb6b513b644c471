import type {
  StoreBillingModule,
  StoreErrorCode,
  StorePurchase,
} from '../../../modules/store-billing/types';
import { getErrorCode } from '../nativeErrors';
import type { Billing, BillingFailure, UnlockResult } from './billing';

/** The non-consumable's id in both App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = 'com.tankside.app.lifetime';

function hasCode(error: unknown, code: StoreErrorCode): boolean {
  return getErrorCode(error) === code;
}

function toFailure(error: unknown): BillingFailure {
  if (hasCode(error, 'ERR_STORE_CANCELLED')) return { status: 'cancelled' };
  return { status: hasCode(error, 'ERR_STORE_UNREACHABLE') ? 'unreachable' : 'refused' };
}

function evaluatePurchases(purchases: StorePurchase[], storedId: string | null): UnlockResult {
  const verified = purchases.filter((purchase) => purchase.isVerified);
  const paid = verified.find((purchase) => purchase.state === 'purchased');
  if (paid) return { status: 'unlocked', transactionId: paid.id };
  if (verified.some(({ id, state }) => id === storedId && state === 'revoked')) {
    return { status: 'revoked' };
  }
  if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
  // Google Play omits a refunded purchase, but also that of a removed account or an empty cache.
  return { status: purchases.some(({ state }) => state === 'purchased') ? 'refused' : 'notFound' };
}

/** Turns what the native module reports into the app's decisions. */
export function createStoreBilling(store: StoreBillingModule): Billing {
  function processPurchases(purchases: StorePurchase[], storedId: string | null): UnlockResult {
    const unfinished = purchases.filter(
      ({ isVerified, isFinished, state }) => isVerified && !isFinished && state !== 'pending',
    );
    // The unlock does not wait for this. After a failure, the next query lists the purchase again.
    void Promise.allSettled(unfinished.map(({ id }) => store.finishPurchase(id)));
    return evaluatePurchases(purchases, storedId);
  }

  async function queryCache(storedId: string | null): Promise<UnlockResult> {
    return processPurchases(await store.getPurchases(UNLOCK_PRODUCT_ID), storedId);
  }

  async function purchaseUnlock(): Promise<UnlockResult> {
    try {
      const purchase = await store.purchaseProduct(UNLOCK_PRODUCT_ID);
      return purchase ? processPurchases([purchase], null) : { status: 'pending' };
    } catch (error) {
      if (!hasCode(error, 'ERR_STORE_ALREADY_OWNED')) throw error;
      const owned = await queryCache(null);
      return owned.status === 'notFound' ? { status: 'refused' } : owned;
    }
  }

  async function restoreUnlock(): Promise<UnlockResult> {
    const cached = await queryCache(null);
    if (cached.status === 'unlocked') return cached;
    await store.syncPurchases(UNLOCK_PRODUCT_ID);
    return queryCache(null);
  }

  return {
    getPrice: () =>
      store
        .getPrice(UNLOCK_PRODUCT_ID)
        .then((price) => ({ status: 'loaded', price }) as const, toFailure),
    buyUnlock: () => purchaseUnlock().catch(toFailure),
    restorePurchase: () => restoreUnlock().catch(toFailure),
    isUnlocked: (storedTransactionId) => queryCache(storedTransactionId).catch(toFailure),
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
