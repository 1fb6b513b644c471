import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';

/** False only on a new device, where there is nothing to merge with or to replace. */
export function useHasRecords(): boolean {
  const { profile, index } = useStores();
  const hasProfile = useStore(profile, (state) => state !== null) || profile.wasUnreadable;
  const hasInspections = useStore(index.state, (state) => state.entries.length > 0);
  return hasProfile || hasInspections;
}
