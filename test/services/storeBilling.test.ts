import { createStoreBilling, UNLOCK_PRODUCT_ID } from '@/services/billing/createStoreBilling';

import { createStoreError } from '../../dev/billing/createFakeStoreModule';
import type { StorePurchase } from '../../modules/store-billing/types';

const UNREACHABLE = createStoreError('ERR_STORE_UNREACHABLE');
const UNLOCKED = { status: 'unlocked', transactionId: 'order-1' };

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { id: 'order-1', state: 'purchased', isVerified: true, isFinished: false, ...overrides };
}

function setUpBilling() {
  const store = {
    getPrice: jest.fn().mockResolvedValue('49,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue(buildPurchase()),
    getPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { store, billing: createStoreBilling(store) };
}

describe('getPrice', () => {
  test('returns the price as the store formats it', async () => {
    const { store, billing } = setUpBilling();

    expect(await billing.getPrice()).toEqual({ status: 'loaded', price: '49,99 €' });
    expect(store.getPrice).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID);
  });

  test('reports an unreachable store', async () => {
    const { store, billing } = setUpBilling();
    store.getPrice.mockRejectedValue(UNREACHABLE);

    expect(await billing.getPrice()).toEqual({ status: 'unreachable' });
  });
});

describe('buyUnlock', () => {
  test('unlocks with a verified purchase and finishes it', async () => {
    const { store, billing } = setUpBilling();

    expect(await billing.buyUnlock()).toEqual(UNLOCKED);
    expect(store.finishPurchase).toHaveBeenCalledWith('order-1');
  });

  test('unlocks even when finishing fails', async () => {
    const { store, billing } = setUpBilling();
    store.finishPurchase.mockRejectedValue(UNREACHABLE);

    expect(await billing.buyUnlock()).toEqual(UNLOCKED);
  });

  test.each([
    ['an unverified purchase', buildPurchase({ isVerified: false }), 'refused'],
    ['a pending Play payment', buildPurchase({ state: 'pending' }), 'pending'],
    ['an Ask to Buy request', null, 'pending'],
  ])('neither unlocks with nor finishes %s', async (_name, purchase, status) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(purchase);

    expect(await billing.buyUnlock()).toEqual({ status });
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', createStoreError('ERR_STORE_CANCELLED')],
    ['unreachable', UNREACHABLE],
    ['refused', createStoreError('ERR_STORE_REFUSED')],
    ['refused', new Error('An error without a code')],
  ])('reports %s for %s', async (status, error) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(error);

    expect(await billing.buyUnlock()).toEqual({ status });
  });

  test('unlocks when the product is already owned', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createStoreError('ERR_STORE_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.buyUnlock()).toEqual(UNLOCKED);
  });

  test('reports a refusal when the store says owned but lists no purchase', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createStoreError('ERR_STORE_ALREADY_OWNED'));

    expect(await billing.buyUnlock()).toEqual({ status: 'refused' });
  });
});

describe('restorePurchase', () => {
  test('does not ask for a sign-in when the device already knows the purchase', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.restorePurchase()).toEqual(UNLOCKED);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('finds a purchase that appears after syncing', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([buildPurchase()]);

    expect(await billing.restorePurchase()).toEqual(UNLOCKED);
  });

  test('does not restore a refunded purchase', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase({ state: 'revoked' })]);

    expect(await billing.restorePurchase()).toEqual({ status: 'notFound' });
  });

  test('does not mistake an unreachable store for an account without a purchase', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockRejectedValue(UNREACHABLE);

    expect(await billing.restorePurchase()).toEqual({ status: 'unreachable' });
  });
});

describe('isUnlocked', () => {
  test('finishes a purchase that completed while the app was closed', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.isUnlocked(null)).toEqual(UNLOCKED);
    expect(store.finishPurchase).toHaveBeenCalledWith('order-1');
  });

  test('does not finish a purchase twice', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase({ isFinished: true })]);

    await billing.isUnlocked('order-1');

    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  test('reports a refund that the App Store lists', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase({ state: 'revoked' })]);

    expect(await billing.isUnlocked('order-1')).toEqual({ status: 'revoked' });
  });

  test('ignores the refund of an earlier purchase', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase({ id: 'order-0', state: 'revoked' })]);

    expect(await billing.isUnlocked('order-1')).toEqual({ status: 'notFound' });
  });

  test('does not treat a missing purchase as a refund', async () => {
    const { billing } = setUpBilling();

    expect(await billing.isUnlocked('order-1')).toEqual({ status: 'notFound' });
  });

  test('does not ask for a sign-in', async () => {
    const { store, billing } = setUpBilling();

    await billing.isUnlocked('order-1');

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('reports a store that cannot be reached', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockRejectedValue(UNREACHABLE);

    expect(await billing.isUnlocked('order-1')).toEqual({ status: 'unreachable' });
  });
});

test('removes the native listener on unsubscribe', () => {
  const { store, billing } = setUpBilling();
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });

  billing.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
