import { usePurchaseUpdates } from '@/hooks/usePurchaseUpdates';
import { useRestoreCleanup } from '@/hooks/useRestoreCleanup';
import { useStorageUpkeep } from '@/hooks/useStorageUpkeep';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

/** Work that goes on whichever screen is showing. */
export function BackgroundTasks() {
  useStorageUpkeep();
  usePurchaseUpdates();
  useRestoreCleanup();
  useSyncTriggers();
  return null;
}
