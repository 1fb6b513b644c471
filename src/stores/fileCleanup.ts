import { getInspectionDirectory, getReportDirectory } from '@/domain/filePaths';
import type { StoredInspection } from '@/domain/inspection';
import { listImagePaths } from '@/domain/inspectionEdits';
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

export async function deleteInspectionFiles(files: FileStore, id: string): Promise<void> {
  await files.deleteDirectory(getInspectionDirectory(id));
  await files.deleteDirectory(getReportDirectory(id));
}

/** Repeats the file deletions that termination may have interrupted after `inspection` was stored. */
export function resumeFileCleanup(
  storage: Storage,
  files: FileStore,
  inspection: StoredInspection,
): void {
  if (inspection.deletedAt !== null) {
    storage.queueCleanup(() => deleteInspectionFiles(files, inspection.id));
    return;
  }
  const paths = [...inspection.photos, ...inspection.signatures].map(({ filePath }) => filePath);
  queueImageCleanup(storage, files, paths, listImagePaths(inspection));
}
