import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';

import { useAppStateChange } from './useAppStateChange';

const RETRY_INTERVAL_MS = 5000;

/** Retries failed writes, and saves the index when the app leaves the foreground. */
export function useStorageMaintenance(): void {
  const { storage, index } = useStores();
  const hasWriteFailed = useStore(storage.state, (state) => state.hasWriteFailed);

  useAppStateChange((status) => {
    if (status !== 'active') void index.saveIndex();
    void storage.flushWrites();
  });

  useEffect(() => {
    if (!hasWriteFailed) return;
    const interval = setInterval(() => void storage.flushWrites(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasWriteFailed, storage]);
}
