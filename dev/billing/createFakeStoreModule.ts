import type {
  StoreBillingModule,
  StoreErrorCode,
  StorePurchase,
} from '../../modules/store-billing/types';
import { simulateFault } from '../outcomes/simulate';
import type { DevSettings } from '../settings/definitions';

const FAKE_PRICE = '$49.99';
export const FAKE_TRANSACTION_ID = 'fake-transaction';

export type FakeStoreState = Pick<DevSettings, 'store' | 'storePurchase'>;

/** The part of a zustand store that the fake uses. */
interface FakeStoreSettings {
  getState(): FakeStoreState;
  setState(state: Pick<FakeStoreState, 'storePurchase'>): unknown;
  subscribe(listener: (state: FakeStoreState, previous: FakeStoreState) => void): () => void;
}

export function createStoreError(code: StoreErrorCode): Error {
  return Object.assign(new Error(`Simulated store error ${code}`), { code });
}

/** Stands in for the native module. Changing `storePurchase` approves or refunds the purchase. */
export function createFakeStoreModule(settings: FakeStoreSettings): StoreBillingModule {
  async function contactStore(): Promise<void> {
    const { store } = settings.getState();
    if (store === 'unreachable') throw createStoreError('ERR_STORE_UNREACHABLE');
    await simulateFault(store);
  }

  function getPurchase(): StorePurchase | null {
    const { storePurchase: state } = settings.getState();
    if (state === 'none') return null;
    return { id: FAKE_TRANSACTION_ID, state, isVerified: true, isFinished: true };
  }

  return {
    getPrice: () => contactStore().then(() => FAKE_PRICE),
    syncPurchases: contactStore,
    finishPurchase: contactStore,

    async purchaseProduct() {
      await contactStore();
      const { store } = settings.getState();
      if (store === 'cancelled') throw createStoreError('ERR_STORE_CANCELLED');
      if (store === 'refused') throw createStoreError('ERR_STORE_REFUSED');
      settings.setState({ storePurchase: store === 'pending' ? 'pending' : 'purchased' });
      return getPurchase();
    },

    async getPurchases() {
      await contactStore();
      const purchase = getPurchase();
      return purchase ? [purchase] : [];
    },

    addListener: (_eventName, listener) => ({
      remove: settings.subscribe((state, previous) => {
        if (state.storePurchase !== previous.storePurchase) listener();
      }),
    }),
  };
}
