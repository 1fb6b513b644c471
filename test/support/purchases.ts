import { act } from '@testing-library/react-native';

import { loadAppStores } from '@/stores/loadAppStores';

import { createTestServices } from './createTestServices';
import { flushPromises, renderApp } from './renderApp';

/** Launches the locked app with `freeUseCount` free inspections already used. */
export async function renderLockedApp({
  freeUseCount = 3,
  services = createTestServices(),
  ...records
} = {}) {
  const { entitlement, storage } = await loadAppStores(services);
  entitlement.freeUseCount.setValue(freeUseCount);
  await storage.flushWrites();
  return renderApp({ services, ...records });
}

export async function setStoreState(services, state) {
  act(() => services.billing.storeState.setState(state));
  await flushPromises();
}

/** Makes the billing operation wait until the returned function is called. */
export function delayOperation(billing, operation) {
  const runOperation = billing[operation];
  let resume;
  const delay = new Promise((resolve) => (resume = resolve));
  billing[operation] = jest.fn(() => delay.then(runOperation));
  return async () => {
    resume();
    await flushPromises();
  };
}
