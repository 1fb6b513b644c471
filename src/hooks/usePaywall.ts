import { useEffect, useState } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';
import type { PriceResult, UnlockResult } from '@/services/billing/billing';

import { useExclusiveTask } from './useExclusiveTask';

type StoreOperation = 'buyUnlock' | 'restorePurchase';

interface StoreRequest {
  operation: StoreOperation;
  /** Null until the store answers. */
  status: UnlockResult['status'] | null;
}

interface Paywall {
  /** Null while it loads. */
  priceResult: PriceResult | null;
  lastRequest: StoreRequest | null;
  reloadPrice(): void;
  sendRequest(operation: StoreOperation): void;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const { entitlement } = useStores();
  const { runTask } = useExclusiveTask();
  const [priceResult, setPriceResult] = useState<PriceResult | null>(null);
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);

  useEffect(() => {
    if (priceResult === null) void billing.getPrice().then(setPriceResult);
  }, [billing, priceResult]);

  return {
    priceResult,
    lastRequest,
    reloadPrice() {
      setLastRequest(null);
      setPriceResult(null);
    },
    sendRequest(operation) {
      void runTask(async () => {
        setLastRequest({ operation, status: null });
        const { status } = await entitlement.applyResult(billing[operation]());
        setLastRequest({ operation, status });
      });
    },
  };
}
