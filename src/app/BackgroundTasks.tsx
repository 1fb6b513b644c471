import { usePurchaseUpdates } from '@/hooks/usePurchaseUpdates';
import { useRestoreCleanup } from '@/hooks/useRestoreCleanup';
import { useStorageMaintenance } from '@/hooks/useStorageMaintenance';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

/** Work that goes on whichever screen is showing. */
export function BackgroundTasks() {
  useStorageMaintenance();
  usePurchaseUpdates();
  useRestoreCleanup();
  useSyncTriggers();
  return null;
}
