import { format } from 'date-fns/format';

import type { Backup } from '@/domain/backup';
import { BACKUP_JSON_NAME, sumEntrySizes, validateBackupEntries } from '@/domain/backupEntries';
import { summarizeBackup, type BackupSummary } from '@/domain/backupSummary';
import { processSequentially, scaleProgress, type TaskOptions } from '../tasks';

import { measureImages } from './measureImages';
import {
  BACKUP_STAGING_DIRECTORY,
  requireFreeSpace,
  runInStagingDirectory,
  type ArchiveServices,
} from './staging';

const PROGRESS_INTERVAL_MS = 250;

export interface BackupFile {
  path: string;
  fileName: string;
  byteCount: number;
  summary: BackupSummary;
}

/** Reports the growth of the zip, because on Android the library counts only top-level entries. */
async function compressDirectory(
  { files, archiver }: ArchiveServices,
  source: { directory: string; byteCount: number },
  archivePath: string,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const interval = setInterval(async () => {
    const writtenBytes = (await files.getFileSize(archivePath)) ?? 0;
    onProgress(Math.min(1, writtenBytes / source.byteCount));
  }, PROGRESS_INTERVAL_MS);
  try {
    await archiver.createArchive(source.directory, archivePath, signal);
  } finally {
    clearInterval(interval);
  }
}

/** Images are copied and zipped natively, by path, and never enter JavaScript memory. */
export function writeBackupFile(
  services: ArchiveServices,
  backup: Backup,
  options: TaskOptions,
): Promise<BackupFile> {
  const { files, archiver } = services;
  return runInStagingDirectory(services, BACKUP_STAGING_DIRECTORY, async (stagingDirectory) => {
    const directory = `${stagingDirectory}/contents`;
    const fileName = `Tankside-backup-${format(backup.createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
    const path = `${stagingDirectory}/${fileName}`;
    const json = JSON.stringify(backup);
    const imageEntries = await measureImages(files, backup);
    const byteCount = json.length + sumEntrySizes(imageEntries);

    // The staged copies and the zip exist together until the zip is complete.
    await requireFreeSpace(files, 2 * byteCount);
    await files.writeText(`${directory}/${BACKUP_JSON_NAME}`, json);
    await processSequentially(imageEntries, scaleProgress(options, 0, 0.4), (entry) =>
      files.copyFile(entry.path, `${directory}/${entry.path}`),
    );
    await compressDirectory(
      services,
      { directory, byteCount },
      path,
      scaleProgress(options, 0.4, 1),
    );
    await files.deleteDirectory(directory);

    // The zip is read back, so that the summary describes the file and a restore accepts it.
    const entries = await archiver.listEntries(path);
    validateBackupEntries(entries);
    return {
      path,
      fileName,
      byteCount: (await files.getFileSize(path)) ?? 0,
      summary: summarizeBackup(backup, new Set(entries.map((entry) => entry.path))),
    };
  });
}
