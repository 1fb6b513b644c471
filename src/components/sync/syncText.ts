import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import type { SyncFailure } from '@/services/sync/syncError';
import type { CloudSync } from '@/services/sync/syncStore';
import type { SyncState } from '@/stores/sync/syncController';

type ProviderName = CloudSync['providerName'];

interface SyncStatusText {
  title: string;
  /** Short facts, such as the cause and the pending count. */
  details: string[];
  advice?: string;
  icon: IconName;
  tone: Tone;
}

export function getSignInAdvice(providerName: ProviderName): string {
  return providerName === 'iCloud'
    ? 'Open the Settings app, sign in to iCloud, and turn on iCloud Drive for Tankside.'
    : 'While online, sign in to Google and allow Tankside to keep its own data in Drive.';
}

function describeFailure(failure: SyncFailure, providerName: ProviderName) {
  return {
    offline: {
      cause: 'Offline',
      advice: 'Your work is saved on this device. It syncs as soon as you are back online.',
    },
    signedOut: { cause: `Signed out of ${providerName}`, advice: getSignInAdvice(providerName) },
    cloudFull: {
      cause: `${providerName} storage is full`,
      advice: `Your work is saved on this device. Free up space in ${providerName}, then sync again.`,
    },
    deviceFull: {
      cause: 'This device is full',
      advice: 'Free up some space on this device, then sync again.',
    },
    unreachable: {
      cause: `Could not reach ${providerName}`,
      advice: 'Your work is saved on this device. Check your connection, then sync again.',
    },
  }[failure];
}

export function describeSyncStatus(state: SyncState, providerName: ProviderName): SyncStatusText {
  const { isEnabled, isSyncing, failure, pendingCount, lastSyncAt } = state;
  const details = pendingCount > 0 ? [`${formatCount(pendingCount, 'change')} waiting`] : [];
  if (!isEnabled) return { title: 'Off', details, icon: 'cloud-outline', tone: 'info' };
  if (isSyncing) return { title: 'Syncing…', details, icon: 'sync-outline', tone: 'info' };

  const notSynced = {
    title: 'Not synced',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  } as const;
  if (failure !== null) {
    const { cause, advice } = describeFailure(failure, providerName);
    return { ...notSynced, details: [cause, ...details], advice };
  }
  if (pendingCount > 0 || lastSyncAt === null) return { ...notSynced, details };

  const skippedCount = state.corruptFileCount + state.newerFormatFileCount;
  if (skippedCount > 0) details.push(`${formatCount(skippedCount, 'file')} skipped`);
  if (state.isDownloading || state.missingImageCount > 0) details.push('Waiting for downloads');
  if (details.length > 0) {
    return { title: 'Partly synced', details, icon: 'cloud-download-outline', tone: 'warning' };
  }
  return { title: 'Synced', details, icon: 'cloud-done-outline', tone: 'success' };
}

export function describeLastSync(lastSyncAt: string | null): string {
  return lastSyncAt === null
    ? 'No sync has finished yet'
    : `Last sync ${formatDateTime(lastSyncAt)}`;
}
