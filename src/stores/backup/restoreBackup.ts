import type { ExtractedBackup } from '@/services/backup/extractBackupFile';
import type { Services } from '@/services/services';
import {
  processSequentially,
  scaleProgress,
  throwIfAborted,
  type TaskOptions,
} from '@/services/tasks';

import type { AppStores } from '../loadAppStores';
import { ACTIVE_RECORD_SET_KEY, createRecordKeys, loadRecordKeys } from '../persistence/recordKeys';
import { cleanUpRestore } from './cleanUpRestore';
import { deleteInactiveRecordSet, RESTORE_JOURNAL_KEY } from './deleteInactiveRecordSet';
import { runExclusively } from './runExclusively';
import { writeRecordSet, type RestoreMode } from './writeRecordSet';

interface RestoreRequest {
  stores: AppStores;
  services: Pick<Services, 'keyValueStore' | 'files' | 'createId'>;
  source: ExtractedBackup;
  mode: RestoreMode;
  /** Called after the switch, while sync is still paused. */
  reloadStores(): Promise<void>;
}

/** Only adds: nothing that the active record set refers to changes. */
async function prepareRecordSet(
  { stores, services, source, mode }: RestoreRequest,
  recordSetId: string,
  options: TaskOptions,
): Promise<void> {
  const { files } = services;
  const { backup, pathPrefix, summary } = source;
  await Promise.all(stores.runningPhotoImports);
  if (!(await stores.storage.flushWrites())) throw new Error('Storing the queued edits failed');
  await deleteInactiveRecordSet(stores.storage, services);
  await stores.storage.writeValue(RESTORE_JOURNAL_KEY, [stores.keys.recordSetId, recordSetId]);

  // Records come before images, so that cleanup can find every image that this restore added.
  const pathsInUse = await writeRecordSet(
    { stores, services, newKeys: createRecordKeys(recordSetId), backup, mode },
    scaleProgress(options, 0, 0.6),
  );
  const images = summary.images.filter(({ path }) => pathsInUse.has(path));
  await processSequentially(images, scaleProgress(options, 0.6, 1), async ({ path }) => {
    if (!(await files.getFileSize(path))) await files.moveFile(pathPrefix + path, path);
  });
  throwIfAborted(options.signal);
  for (const pack of backup.codePacks) await stores.codePacks.installPack(pack);
}

async function switchRecordSet({ storage }: AppStores, recordSetId: string): Promise<void> {
  try {
    await storage.writeValue(ACTIVE_RECORD_SET_KEY, recordSetId);
  } catch (error) {
    // A write that rejects may still have been stored.
    if ((await loadRecordKeys(storage)).recordSetId !== recordSetId) throw error;
  }
}

/** When it rejects, the records are as they were and `source` is no longer usable. */
export async function restoreBackup(request: RestoreRequest, options: TaskOptions): Promise<void> {
  const { stores, services, source, mode, reloadStores } = request;

  async function runRestore(): Promise<void> {
    const recordSetId = services.createId();
    await prepareRecordSet(request, recordSetId, options);
    await switchRecordSet(stores, recordSetId);
    if (mode === 'replace') {
      const { defaultCodePackId, createdAt: lastBackupAt } = source.backup;
      stores.settings.setValue({ ...stores.settings.getState(), defaultCodePackId, lastBackupAt });
      await stores.storage.flushWrites();
    }
    await reloadStores();
  }

  try {
    await runExclusively(() => stores.sync.runPaused(runRestore));
  } catch (error) {
    await cleanUpRestore(stores, services);
    throw error;
  }
}
