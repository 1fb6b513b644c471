import { loadEntitlementStore } from '@/stores/entitlementStore';
import { createStorage } from '@/stores/persistence/storage';

import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const createSuccessfully = async () => {};
const buildUnlocked = (transactionId: string) =>
  Promise.resolve({ status: 'unlocked', transactionId } as const);

async function loadStore(keyValueStore = createMemoryKeyValueStore()) {
  const storage = createStorage(keyValueStore);
  const entitlement = await loadEntitlementStore(storage);
  async function reloadStore() {
    await storage.flushWrites();
    return loadEntitlementStore(createStorage(keyValueStore));
  }
  return { keyValueStore, storage, entitlement, reloadStore };
}

describe('the free-use counter', () => {
  test('allows three creations, even when four start at once', async () => {
    const { entitlement } = await loadStore();
    const create = jest.fn(createSuccessfully);

    const results = await Promise.all(
      [1, 2, 3, 4].map(() => entitlement.runCountedCreation(create)),
    );

    expect(results).toEqual([true, true, true, false]);
    expect(create).toHaveBeenCalledTimes(3);
  });

  test('survives a relaunch', async () => {
    const { entitlement, reloadStore } = await loadStore();

    await entitlement.runCountedCreation(createSuccessfully);

    expect((await reloadStore()).freeUseCount.getState()).toBe(1);
  });

  test('does not count a creation that fails', async () => {
    const { entitlement, reloadStore } = await loadStore();

    const creation = entitlement.runCountedCreation(() => Promise.reject(new Error('Read failed')));

    await expect(creation).rejects.toThrow('Read failed');
    expect((await reloadStore()).freeUseCount.getState()).toBe(0);
  });

  test('counts once when its write fails and is retried', async () => {
    const { keyValueStore, storage, entitlement, reloadStore } = await loadStore();
    const setItem = jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
    await entitlement.runCountedCreation(createSuccessfully);
    await storage.flushWrites();

    setItem.mockRestore();

    expect((await reloadStore()).freeUseCount.getState()).toBe(1);
  });

  test('is written before the inspection that it counts', async () => {
    const { keyValueStore, storage, entitlement } = await loadStore();

    await entitlement.runCountedCreation(async () => storage.queueWrite('inspection', {}));
    await storage.flushWrites();

    expect(await keyValueStore.getAllKeys()).toEqual(['free-use-count', 'inspection']);
  });

  test('does not count while unlocked', async () => {
    const { entitlement } = await loadStore();
    await entitlement.applyResult(buildUnlocked('order-1'));

    await entitlement.runCountedCreation(createSuccessfully);

    expect(entitlement.freeUseCount.getState()).toBe(0);
  });
});

describe('the unlock', () => {
  test('is stored with its transaction', async () => {
    const { entitlement, reloadStore } = await loadStore();

    await entitlement.applyResult(buildUnlocked('order-1'));

    expect((await reloadStore()).purchase.getState()).toEqual({
      lifetimeUnlocked: true,
      transactionId: 'order-1',
      verifiedAt: expect.any(String),
    });
  });

  test.each([
    ['unreachable', true],
    ['refused', true],
    ['notFound', true],
    ['pending', true],
    ['revoked', false],
  ])('after the store answers %s is %s', async (status, lifetimeUnlocked) => {
    const { entitlement } = await loadStore();
    await entitlement.applyResult(buildUnlocked('order-1'));

    await entitlement.refreshPurchase({ isUnlocked: async () => ({ status }) });

    expect(entitlement.purchase.getState()).toMatchObject({ lifetimeUnlocked });
  });

  test('survives a late revocation of the purchase that it replaced', async () => {
    const { entitlement } = await loadStore();
    await entitlement.applyResult(buildUnlocked('order-1'));

    await entitlement.refreshPurchase({
      async isUnlocked() {
        await entitlement.applyResult(buildUnlocked('order-2'));
        return { status: 'revoked' };
      },
    });

    expect(entitlement.purchase.getState().transactionId).toBe('order-2');
  });
});
