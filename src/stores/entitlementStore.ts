import { z } from 'zod';

import { FREE_INSPECTION_LIMIT } from '@/constants/limits';
import { timestampSchema } from '@/domain/record';
import type { Billing, UnlockResult } from '@/services/billing/billing';

import { loadPersistedValue, type PersistedValue } from './persistence/persistedValue';
import type { Storage } from './persistence/storage';

// Both keys lie outside the record set, so no delete, restore or sync reaches them.
export const ENTITLEMENT_KEY = 'entitlement';
export const FREE_USE_COUNT_KEY = 'free-use-count';

const entitlementSchema = z.object({
  lifetimeUnlocked: z.boolean(),
  transactionId: z.string().nullable(),
  verifiedAt: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const LOCKED: Entitlement = { lifetimeUnlocked: false, transactionId: null, verifiedAt: null };

export interface EntitlementStore {
  purchase: PersistedValue<Entitlement>;
  /** How many inspections were ever created while locked. */
  freeUseCount: PersistedValue<number>;
  canCreateInspection(): boolean;
  /** Runs `create` and counts it. At the limit, resolves with false and does not run it. */
  runCountedCreation(create: () => Promise<void>): Promise<boolean>;
  /** Stores the unlock if `request` yields one, whether or not its caller is still waiting. */
  applyResult(request: Promise<UnlockResult>): Promise<UnlockResult>;
  /** Picks up a purchase that completed elsewhere, or a refund. */
  refreshPurchase(billing: Billing): Promise<void>;
}

export async function loadEntitlementStore(storage: Storage): Promise<EntitlementStore> {
  const [purchase, freeUseCount] = await Promise.all([
    loadPersistedValue(storage, {
      key: ENTITLEMENT_KEY,
      schema: entitlementSchema,
      defaultValue: LOCKED,
    }),
    loadPersistedValue(storage, {
      key: FREE_USE_COUNT_KEY,
      schema: z.int().nonnegative(),
      defaultValue: 0,
    }),
  ]);

  const isUnlocked = () => purchase.getState().lifetimeUnlocked;
  const canCreateInspection = () => isUnlocked() || freeUseCount.getState() < FREE_INSPECTION_LIMIT;

  async function applyResult(request: Promise<UnlockResult>): Promise<UnlockResult> {
    const result = await request;
    if (result.status !== 'unlocked') return result;
    const { transactionId } = result;
    if (transactionId !== purchase.getState().transactionId) {
      const verifiedAt = new Date().toISOString();
      purchase.setValue({ lifetimeUnlocked: true, transactionId, verifiedAt });
    }
    return result;
  }

  return {
    purchase,
    freeUseCount,
    canCreateInspection,
    applyResult,

    async runCountedCreation(create) {
      if (!canCreateInspection()) return false;
      const freeUses = isUnlocked() ? 0 : 1;
      // Counted before the first await, so that concurrent calls cannot share the last free use,
      // and so that the ordered write queue never stores an inspection without its count.
      freeUseCount.setValue(freeUseCount.getState() + freeUses);
      try {
        await create();
      } catch (error) {
        freeUseCount.setValue(freeUseCount.getState() - freeUses);
        throw error;
      }
      return true;
    },

    async refreshPurchase(billing) {
      const { transactionId } = purchase.getState();
      const result = await applyResult(billing.isUnlocked(transactionId));
      // A newer purchase may have been stored while the store answered about the old one.
      if (result.status === 'revoked' && purchase.getState().transactionId === transactionId) {
        purchase.setValue(LOCKED);
      }
    },
  };
}
