import { usePurchaseUpdates } from '@/hooks/usePurchaseUpdates';
import { useStorageUpkeep } from '@/hooks/useStorageUpkeep';

/** Work that goes on whichever screen is showing. */
export function BackgroundTasks() {
  useStorageUpkeep();
  usePurchaseUpdates();
  return null;
}
