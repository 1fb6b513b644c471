import { useStorageUpkeep } from '@/hooks/useStorageUpkeep';

/** Work that goes on whichever screen is showing. */
export function BackgroundTasks() {
  useStorageUpkeep();
  return null;
}
