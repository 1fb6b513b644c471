import { STAGING_DIRECTORY } from '@/services/backup/staging';

import type { AppStores } from '../loadAppStores';
import {
  deleteInactiveRecordSet,
  RESTORE_JOURNAL_KEY,
  type StorageServices,
} from './deleteInactiveRecordSet';
import { runExclusively } from './runExclusively';

/** Deletes what a backup or a restore left behind. Never rejects: the next launch tries again. */
export async function cleanUpRestore(stores: AppStores, services: StorageServices): Promise<void> {
  await runExclusively(async () => {
    await services.files.deleteDirectory(STAGING_DIRECTORY);
    if ((await services.keyValueStore.getItem(RESTORE_JOURNAL_KEY)) === null) return;
    // A pulled record could otherwise start to refer to an image that was just found unused.
    await stores.sync.runPaused(() => deleteInactiveRecordSet(stores.storage, services));
  }).catch(() => undefined);
}
