import { useStore } from 'zustand';

import { useStores } from '@/contexts/appContexts';

export function useEntitlement(): { isUnlocked: boolean; freeUseCount: number } {
  const { purchase, freeUseCount } = useStores().entitlement;
  return {
    isUnlocked: useStore(purchase, (entitlement) => entitlement.lifetimeUnlocked),
    freeUseCount: useStore(freeUseCount),
  };
}
