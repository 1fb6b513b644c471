import { Platform } from 'react-native';

import { StoreBilling } from '../../../modules/store-billing';
import { createStoreBilling } from './createStoreBilling';

export const deviceBilling = createStoreBilling(
  StoreBilling,
  Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
);
