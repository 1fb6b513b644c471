import { getSyncFailure, SyncError } from '@/services/sync/syncError';

import { deleteExpiredImages, downloadImages, type DownloadResult } from './imageTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncSession } from './syncSession';

/** What a run that reached its end had to leave out. */
export interface SyncReport extends DownloadResult {
  corruptFileCount: number;
  newerFormatFileCount: number;
}

export const EMPTY_REPORT: SyncReport = {
  corruptFileCount: 0,
  newerFormatFileCount: 0,
  missingImageCount: 0,
  isDownloading: false,
};

async function requireReadyStore({ syncStore }: SyncSession): Promise<void> {
  const status = await syncStore.getStatus();
  if (status !== 'ready') throw new SyncError(status);
}

async function exchangeChanges(session: SyncSession): Promise<SyncReport> {
  const skipReasons = await pullChanges(session);
  await deleteExpiredImages(session);
  // This device's work goes out before the downloads, which a full account must not prevent.
  await pushChanges(session).catch((error: unknown) => {
    if (getSyncFailure(error) !== 'cloudFull') throw error;
  });
  const downloads = await downloadImages(session);
  // Sends what changed during the downloads, and rejects if the account is still full.
  await pushChanges(session);
  return {
    corruptFileCount: skipReasons.filter((reason) => reason === 'corrupt').length,
    newerFormatFileCount: skipReasons.filter((reason) => reason === 'newerFormat').length,
    missingImageCount: downloads.missingImageCount,
    isDownloading: downloads.isDownloading || skipReasons.includes('downloading'),
  };
}

/** Every step can be repeated, so a run may be interrupted anywhere. */
export async function runSync(session: SyncSession): Promise<SyncReport> {
  await requireReadyStore(session);
  try {
    return await exchangeChanges(session);
  } catch (error) {
    // The connection or the account may have gone during the run, which is the better explanation.
    if (getSyncFailure(error) === 'unreachable') await requireReadyStore(session);
    throw error;
  } finally {
    await session.saveProgress();
  }
}
