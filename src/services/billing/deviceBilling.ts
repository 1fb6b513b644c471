import { StoreBilling } from '../../../modules/store-billing';
import { createStoreBilling } from './createStoreBilling';

export const deviceBilling = createStoreBilling(StoreBilling);
