import { getCodePackKey, getRecordKey, type SyncRecord } from '@/services/sync/syncRecord';

import { isBundledPack } from '../codePackStore';
import { uploadImages } from './imageTransfer';
import { computeRecordRevision, listPendingKeys, readLocalRecord } from './localRecords';
import type { SyncSession } from './syncSession';

/** Progress grows with the number of inspections, so it is not saved after every push. */
const PUSHES_PER_SAVE = 25;

async function pushRecord({ syncStore, progress }: SyncSession, record: SyncRecord): Promise<void> {
  const key = getRecordKey(record);
  progress.cursor.set(key, await syncStore.pushRecord(record, progress.cursor));
  progress.syncedRevisions.set(key, computeRecordRevision(record));
}

async function pushDownloadedPack(session: SyncSession, record: SyncRecord): Promise<void> {
  if (record.kind !== 'inspection' || record.inspection.deletedAt !== null) return;
  const { codePackId, codePackVersion } = record.inspection.details;
  const codePack = session.stores.codePacks.findPack(codePackId, codePackVersion);
  if (!codePack || isBundledPack(codePack)) return;
  if (session.progress.cursor.has(getCodePackKey(codePack))) return;
  await pushRecord(session, { kind: 'codePack', codePack });
}

/** A record goes last, so that the pack and the images it names are in the cloud before it. */
export async function pushChanges(session: SyncSession): Promise<void> {
  await session.stores.index.saveIndex();
  for (const [index, key] of listPendingKeys(session.stores, session.progress).entries()) {
    const record = await readLocalRecord(session, key);
    if (!record) continue;
    await pushDownloadedPack(session, record);
    await uploadImages(session, record);
    await pushRecord(session, record);
    if ((index + 1) % PUSHES_PER_SAVE === 0) await session.saveProgress();
  }
}
