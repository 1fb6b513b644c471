import { listBackupImages, type Backup } from '@/domain/backup';
import type { ArchiveEntry } from '@/domain/backupEntries';

import type { FileStore } from '../files/fileStore';

/** Lists those of the backup's images that have a non-empty file at `pathPrefix` plus their path. */
export async function measureImages(
  files: FileStore,
  backup: Backup,
  pathPrefix = '',
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for (const { path } of listBackupImages(backup)) {
    const size = await files.getFileSize(pathPrefix + path);
    if (size) entries.push({ path, size });
  }
  return entries;
}
