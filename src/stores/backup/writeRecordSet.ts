import type { Backup } from '@/domain/backup';
import { reviveInspection } from '@/domain/backupRevival';
import { storedInspectionSchema, type Inspection } from '@/domain/inspection';
import { mergeInspections, mergeProfiles, mergeSavedNotes } from '@/domain/merge';
import type { TaskOptions } from '@/services/archive/archiver';
import { processSequentially, scaleProgress } from '@/services/backup/staging';
import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

import { loadInspectionIndex } from '../inspectionIndex';
import type { AppStores } from '../loadAppStores';
import type { RecordKeys } from '../persistence/recordKeys';
import { createStorage } from '../persistence/storage';
import { decodeStoredValue } from '../persistence/storedValue';
import { listKeySuffixes } from './listKeySuffixes';

export type RestoreMode = 'merge' | 'replace';

interface RecordSetRequest {
  stores: AppStores;
  keyValueStore: KeyValueStore;
  newKeys: RecordKeys;
  backup: Backup;
  mode: RestoreMode;
}

/** Writes the backup's records and what stays of the active set under `newKeys`, and only there. */
export async function writeRecordSet(
  { stores, keyValueStore, newKeys, backup, mode }: RecordSetRequest,
  options: TaskOptions,
): Promise<void> {
  const { keys } = stores;
  // A write that fails must not stay in the app's own queue, which would retry it.
  const storage = createStorage(keyValueStore);
  const toNewKey = (key: string) => newKeys.prefix + key.slice(keys.prefix.length);
  const restoredKeys = new Set([
    stores.profile.key,
    stores.savedNotes.key,
    ...backup.inspections.map(({ id }) => keys.inspectionPrefix + id),
  ]);

  function isCarriedOver(key: string, text: string): boolean {
    if (key.startsWith(keys.indexShardPrefix) || key === keys.staleIndexIds) return false;
    if (mode === 'merge') return true;
    if (key.startsWith(keys.inspectionPrefix)) {
      return decodeStoredValue(text, storedInspectionSchema).status === 'invalid';
    }
    // Sync's state includes its enabled flag, so leaving it out turns sync off.
    return !key.startsWith(`${keys.prefix}sync`);
  }

  async function carryOverValue(key: string): Promise<void> {
    const text = await keyValueStore.getItem(key);
    if (text !== null && isCarriedOver(key, text)) await keyValueStore.setItem(toNewKey(key), text);
  }

  async function restoreInspection(inspection: Inspection): Promise<void> {
    const key = keys.inspectionPrefix + inspection.id;
    const text = await keyValueStore.getItem(key);
    const local = decodeStoredValue(text, storedInspectionSchema);
    if (text !== null && local.status === 'invalid') {
      // The name includes the old key and its set's id, so no later restore reuses it.
      await keyValueStore.setItem(`${newKeys.prefix}unreadable/${key}`, text);
    }
    const localCopy = local.status === 'valid' ? local.value : null;
    const revived = reviveInspection(inspection, localCopy);
    const restored = mode === 'merge' && localCopy ? mergeInspections(localCopy, revived) : revived;
    await storage.writeValue(toNewKey(key), restored);
  }

  const otherKeys = (await listKeySuffixes(keyValueStore, keys.prefix))
    .map((suffix) => keys.prefix + suffix)
    .filter((key) => !restoredKeys.has(key));
  await processSequentially(otherKeys, scaleProgress(options, 0, 0.2), carryOverValue);
  await processSequentially(backup.inspections, scaleProgress(options, 0.2, 1), restoreInspection);

  const localProfile = mode === 'merge' ? stores.profile.getState() : null;
  const localNotes = mode === 'merge' ? stores.savedNotes.getState() : [];
  const profile = mergeProfiles(localProfile, backup.profile);
  const savedNotes = mergeSavedNotes(localNotes, backup.savedNotes);
  await storage.writeValue(toNewKey(stores.profile.key), profile);
  await storage.writeValue(toNewKey(stores.savedNotes.key), savedNotes);

  const ids = await listKeySuffixes(keyValueStore, newKeys.inspectionPrefix);
  await loadInspectionIndex(storage, newKeys, ids);
  if (!(await storage.flushWrites())) {
    throw new Error(`Writing the index of record set "${newKeys.prefix}" failed`);
  }
}
