import { createStore } from 'zustand/vanilla';

import { createStoreBilling } from '@/services/billing/createStoreBilling';

import {
  createFakeStoreModule,
  type FakeStoreState,
} from '../../dev/billing/createFakeStoreModule';

/** The app's real billing decisions over the fake store. `storeState` selects its outcomes. */
export function createFakeBilling() {
  const storeState = createStore<FakeStoreState>(() => ({
    store: 'works',
    storePurchase: 'none',
  }));
  return { ...createStoreBilling(createFakeStoreModule(storeState)), storeState };
}
