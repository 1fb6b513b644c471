import type { FileStore } from '@/services/files/fileStore';

import type { Storage } from './persistence/storage';

/** Deletes the images that a record no longer refers to, once that record is stored. */
export function queueImageCleanup(
  storage: Storage,
  files: FileStore,
  previousPaths: string[],
  currentPaths: string[],
): void {
  const pathsInUse = new Set(currentPaths);
  for (const path of previousPaths) {
    if (!pathsInUse.has(path)) storage.queueCleanup(() => files.deleteFile(path));
  }
}
