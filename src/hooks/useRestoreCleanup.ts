import { useEffect } from 'react';

import { useServices, useStores } from '@/contexts/appContexts';
import { cleanUpRestore } from '@/stores/backup/cleanUpRestore';

/** Runs at launch, and again when a restore has replaced the stores. */
export function useRestoreCleanup(): void {
  const stores = useStores();
  const services = useServices();
  useEffect(() => void cleanUpRestore(stores, services), [stores, services]);
}
