import type { Backup } from '@/domain/backup';
import { getInspectionDirectory } from '@/domain/filePaths';
import { storedInspectionSchema, type Inspection } from '@/domain/inspection';
import { listImagePaths, markRestored } from '@/domain/inspectionEdits';
import { mergeInspections, mergeProfiles, mergeSavedNotes } from '@/domain/merge';
import { listProfileImagePaths, type Profile } from '@/domain/profile';
import { processSequentially, scaleProgress, type TaskOptions } from '@/services/tasks';

import { loadInspectionIndex } from '../inspectionIndex';
import type { AppStores } from '../loadAppStores';
import { listKeySuffixes } from '../persistence/listKeySuffixes';
import type { RecordKeys } from '../persistence/recordKeys';
import { createStorage } from '../persistence/storage';
import { decodeStoredValue } from '../persistence/storedValue';
import type { StorageServices } from './deleteInactiveRecordSet';

export type RestoreMode = 'merge' | 'replace';

interface RecordSetRequest {
  stores: AppStores;
  services: StorageServices;
  newKeys: RecordKeys;
  backup: Backup;
  mode: RestoreMode;
}

/** A colleague's backup must not put their signature or license into this inspector's profile. */
function mergeOwnProfile(local: Profile, restored: Profile): Profile {
  const isSameInspector =
    local.name === restored.name || local.licenseNumber === restored.licenseNumber;
  return isSameInspector ? mergeProfiles(local, restored) : local;
}

/**
 * Writes the backup's records and what stays of the active set under `newKeys`. Resolves with the
 * image paths that the restored records refer to after merging.
 */
export async function writeRecordSet(
  { stores, services: { keyValueStore, files }, newKeys, backup, mode }: RecordSetRequest,
  options: TaskOptions,
): Promise<Set<string>> {
  const { keys } = stores;
  const imagePaths: string[] = [];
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
    // A restored inspection can lack versions that the cursor lists, so the next sync pulls all.
    if (key.startsWith(keys.syncProgress)) return false;
    if (mode === 'merge') return true;
    if (key.startsWith(keys.inspectionPrefix)) {
      return decodeStoredValue(text, storedInspectionSchema).status === 'invalid';
    }
    // Without its settings, sync is off.
    return !key.startsWith(keys.syncSettings);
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
      const directory = getInspectionDirectory(inspection.id);
      await files.writeText(`${directory}/unreadable-${keys.recordSetId}.txt`, text);
    }
    const localCopy = local.status === 'valid' ? local.value : null;
    const restored = markRestored(inspection, localCopy);
    const result = mode === 'merge' && localCopy ? mergeInspections(localCopy, restored) : restored;
    await storage.writeValue(toNewKey(key), result);
    imagePaths.push(...listImagePaths(result));
  }

  const otherKeys = listKeySuffixes(await keyValueStore.getAllKeys(), keys.prefix)
    .map((suffix) => keys.prefix + suffix)
    .filter((key) => !restoredKeys.has(key));
  await processSequentially(otherKeys, scaleProgress(options, 0, 0.2), carryOverValue);
  await processSequentially(backup.inspections, scaleProgress(options, 0.2, 1), restoreInspection);

  const localProfile = mode === 'merge' ? stores.profile.getState() : null;
  const localNotes = mode === 'merge' ? stores.savedNotes.getState() : [];
  const profile = localProfile ? mergeOwnProfile(localProfile, backup.profile) : backup.profile;
  const savedNotes = mergeSavedNotes(localNotes, backup.savedNotes);
  await storage.writeValue(toNewKey(stores.profile.key), profile);
  await storage.writeValue(toNewKey(stores.savedNotes.key), savedNotes);

  const ids = listKeySuffixes(await keyValueStore.getAllKeys(), newKeys.inspectionPrefix);
  await loadInspectionIndex(storage, newKeys, ids);
  if (!(await storage.flushWrites())) {
    throw new Error(`Writing the index of record set "${newKeys.prefix}" failed`);
  }
  return new Set([...imagePaths, ...listProfileImagePaths(profile)]);
}
