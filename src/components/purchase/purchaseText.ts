import { Platform } from 'react-native';

import { FREE_INSPECTION_LIMIT } from '@/constants/limits';
import type { Tone } from '@/constants/theme';
import type { UnlockResult } from '@/services/billing/billing';

export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';
const STORE_ACCOUNT_NAME = Platform.OS === 'android' ? 'Google account' : 'Apple Account';

interface StoreNotice {
  title: string;
  message: string;
  tone: Tone;
}

export const UNLOCKED_NOTICE: StoreNotice = {
  title: 'Tankside is unlocked',
  message: 'You have unlimited inspections for life, with nothing more to pay.',
  tone: 'success',
};

/** What to tell the user about each answer. Cancelling needs no explanation. */
export const STORE_NOTICES: Partial<Record<UnlockResult['status'], StoreNotice>> = {
  unlocked: UNLOCKED_NOTICE,
  pending: {
    title: 'Your payment is pending',
    message: `Tankside unlocks by itself as soon as ${STORE_NAME} confirms it.`,
    tone: 'warning',
  },
  notFound: {
    title: 'No purchase to restore',
    message: `Check that you are signed in with the ${STORE_ACCOUNT_NAME} that bought Tankside.`,
    tone: 'warning',
  },
  refused: {
    title: 'The store declined the request',
    message: `Check that your ${STORE_ACCOUNT_NAME} is signed in, can make purchases and has a payment method.`,
    tone: 'danger',
  },
  unreachable: {
    title: `Can’t reach ${STORE_NAME}`,
    message: 'Check your connection and retry. Your inspections still work offline.',
    tone: 'danger',
  },
};

export function formatFreeUse(freeUseCount: number): string {
  return `${freeUseCount} of ${FREE_INSPECTION_LIMIT} free inspections used`;
}
