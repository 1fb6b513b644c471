import { z } from 'zod';

import { getInspectionDirectory } from '@/domain/filePaths';
import { storedInspectionSchema } from '@/domain/inspection';
import { listImagePaths } from '@/domain/inspectionEdits';
import { listProfileImagePaths, profileSchema } from '@/domain/profile';
import type { Services } from '@/services/services';

import { deleteInspectionFiles } from '../fileCleanup';
import { listKeySuffixes } from '../persistence/listKeySuffixes';
import { loadPersistedValue } from '../persistence/persistedValue';
import { createRecordKeys, loadRecordKeys, type RecordKeys } from '../persistence/recordKeys';
import type { Storage } from '../persistence/storage';

/** Names the old and the new record set from the start of a restore until one is deleted. */
export const RESTORE_JOURNAL_KEY = 'restore-journal';

export type StorageServices = Pick<Services, 'keyValueStore' | 'files'>;

async function readReferences(
  storage: Storage,
  { keyValueStore }: StorageServices,
  keys: RecordKeys,
) {
  const profile = await loadPersistedValue(storage, {
    key: keys.profile,
    schema: profileSchema.nullable(),
    defaultValue: null,
  });
  const imagePaths = new Set(listProfileImagePaths(profile.getState()));
  const ids = new Set(listKeySuffixes(await keyValueStore.getAllKeys(), keys.inspectionPrefix));
  const unreadableDirectories: string[] = [];
  for (const id of ids) {
    const result = await storage.readValue(keys.inspectionPrefix + id, storedInspectionSchema);
    if (result.status === 'valid') {
      for (const path of listImagePaths(result.value)) imagePaths.add(path);
    } else {
      unreadableDirectories.push(`${getInspectionDirectory(id)}/`);
    }
  }
  return { ids, imagePaths, unreadableDirectories };
}

/**
 * Deletes the old set after a restore that switched, or the new set after one that did not,
 * with the files that only that set refers to. It is safe to interrupt and to run again.
 */
export async function deleteInactiveRecordSet(
  storage: Storage,
  services: StorageServices,
): Promise<void> {
  const { keyValueStore, files } = services;
  const journal = await storage.readValue(RESTORE_JOURNAL_KEY, z.array(z.string()));
  if (journal.status !== 'valid') return;
  const activeKeys = await loadRecordKeys(storage);
  const [inactiveId, otherInactiveId] = journal.value.filter((id) => id !== activeKeys.recordSetId);
  // Two inactive sets mean that the pointer is lost, and either set may be the only copy.
  if (inactiveId === undefined || otherInactiveId !== undefined) return;

  const inactiveKeys = createRecordKeys(inactiveId);
  const inactive = await readReferences(storage, services, inactiveKeys);
  const active = await readReferences(storage, services, activeKeys);
  for (const path of inactive.imagePaths) {
    const mayBeInUse = active.unreadableDirectories.some((prefix) => path.startsWith(prefix));
    if (!active.imagePaths.has(path) && !mayBeInUse) await files.deleteFile(path);
  }
  for (const id of inactive.ids) {
    if (!active.ids.has(id)) await deleteInspectionFiles(files, id);
  }
  const suffixes = listKeySuffixes(await keyValueStore.getAllKeys(), inactiveKeys.prefix);
  await keyValueStore.multiRemove(suffixes.map((suffix) => inactiveKeys.prefix + suffix));
  await keyValueStore.removeItem(RESTORE_JOURNAL_KEY);
}
