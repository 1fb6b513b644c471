import type { Services } from '@/services/services';
import type { AppStores } from '@/stores/loadAppStores';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');

/** Loads every store again, as after a restore switched the record set. Screens stay mounted. */
export const [ReloadStoresContext, useReloadStores] =
  createRequiredContext<() => Promise<void>>('ReloadStoresContext');

export const [InspectionIdContext, useInspectionId] =
  createRequiredContext<string>('InspectionIdContext');
