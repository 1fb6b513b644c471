import { FREE_INSPECTION_LIMIT } from '@/constants/limits';
import type { EntitlementStore } from '@/stores/entitlementStore';

import { getDevSetting } from '../settings/devSettings';
import { FAKE_TRANSACTION_ID } from './createFakeStoreModule';

/** The sample inspections use up the free ones. `sampleUnlock=locked` leads to the Paywall. */
export async function setSampleEntitlement(entitlement: EntitlementStore): Promise<void> {
  entitlement.freeUseCount.setValue(FREE_INSPECTION_LIMIT);
  if (getDevSetting('sampleUnlock') === 'locked') return;
  await entitlement.applyResult(
    Promise.resolve({ status: 'unlocked', transactionId: FAKE_TRANSACTION_ID }),
  );
}
