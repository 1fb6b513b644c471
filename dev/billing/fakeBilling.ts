import { createStoreBilling } from '@/services/billing/createStoreBilling';

import { useDevSettings } from '../settings/devSettings';
import { createFakeStoreModule } from './createFakeStoreModule';

export const fakeBilling = createStoreBilling(createFakeStoreModule(useDevSettings));
