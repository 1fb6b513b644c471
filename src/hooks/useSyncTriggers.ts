import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/contexts/appContexts';

import { useAppStateChange } from './useAppStateChange';

/** iCloud downloads in the background and does not report when a file has arrived. */
const DOWNLOAD_POLL_INTERVAL_MS = 10_000;

/** Starts a sync whenever one is likely to have something to transfer. */
export function useSyncTriggers(): void {
  const { network } = useServices();
  const { sync, inspections } = useStores();
  const isEnabled = useStore(sync.state, (state) => state.isEnabled);
  const shouldPoll = useStore(
    sync.state,
    (state) => state.isDownloading && !state.isSyncing && state.failure === null,
  );

  useAppStateChange((status) => {
    if (status === 'active') void sync.syncNow();
  });

  useEffect(() => void sync.syncNow(), [sync]);

  useEffect(() => {
    if (!isEnabled) return;
    let wasOnline = true;
    const unsubscribeFunctions = [
      network.subscribe((isOnline) => {
        // Android also reports every change in a connection's capabilities.
        if (isOnline && (!wasOnline || sync.state.getState().failure !== null)) void sync.syncNow();
        wasOnline = isOnline;
      }),
      inspections.openInspections.subscribe((current, previous) => {
        if (Object.keys(current).length < Object.keys(previous).length) void sync.syncNow();
      }),
      sync.state.subscribe((current, previous) => {
        if (current.pendingCount > previous.pendingCount && !current.isSyncing) void sync.syncNow();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [isEnabled, network, inspections, sync]);

  useEffect(() => {
    if (!shouldPoll) return;
    const interval = setInterval(() => void sync.syncNow(), DOWNLOAD_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [shouldPoll, sync]);
}
