import { useEffect } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';

import { useAppStateChange } from './useAppStateChange';

/** Asks the store at launch, on each return to the foreground, and when it reports a change. */
export function usePurchaseUpdates(): void {
  const { billing } = useServices();
  const { entitlement } = useStores();

  useEffect(() => {
    const refreshPurchase = () => void entitlement.refreshPurchase(billing);
    const unsubscribe = billing.subscribe(refreshPurchase);
    refreshPurchase();
    return unsubscribe;
  }, [billing, entitlement]);

  // Google Play sends no event for a payment that completed while the app was disconnected.
  useAppStateChange((status) => {
    if (status === 'active') void entitlement.refreshPurchase(billing);
  });
}
