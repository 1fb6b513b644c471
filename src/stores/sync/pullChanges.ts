import type { PullPage, SkipReason } from '@/services/sync/syncStore';

import { applyRecords, type AppliedRecord } from './applyRecords';
import { computeRecordRevision } from './localRecords';
import type { SyncProgress } from './syncProgress';
import type { SyncSession } from './syncSession';

function updateProgress(progress: SyncProgress, key: string, { record, isInCloud }: AppliedRecord) {
  // Each device pushes a deletion marker once, since that is what deletes its own earlier version.
  const isMarker = record.kind === 'inspection' && record.inspection.deletedAt !== null;
  if (!isInCloud) progress.syncedRevisions.delete(key);
  else if (!isMarker) progress.syncedRevisions.set(key, computeRecordRevision(record));
  if (record.kind === 'inspection' || record.kind === 'profile') progress.imageQueue.add(key);
}

/** Merges every new version into the stores. Resolves with the reason for each one it skipped. */
export async function pullChanges(session: SyncSession): Promise<SkipReason[]> {
  const { syncStore, progress } = session;
  const skipReasons: SkipReason[] = [];
  const unappliedKeys: string[] = [];
  let page: PullPage | undefined = await syncStore.pullRecords(progress.cursor);
  while (page) {
    for (const [key, records] of page.recordsByKey) {
      const applied = await applyRecords(session, records);
      if (applied) updateProgress(progress, key, applied);
      else unappliedKeys.push(key);
    }
    skipReasons.push(...page.skipReasons);
    progress.cursor = new Map(page.cursor);
    for (const key of unappliedKeys) progress.cursor.delete(key);
    await session.saveProgress();
    page = await page.pullNextPage?.();
  }
  return skipReasons;
}
