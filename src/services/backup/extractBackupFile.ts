import { BackupError, parseBackup, type Backup } from '@/domain/backup';
import { BACKUP_JSON_NAME, sumEntrySizes, validateBackupEntries } from '@/domain/backupEntries';
import { summarizeBackup, type BackupSummary } from '@/domain/backupSummary';

import { throwIfAborted, type TaskOptions } from '../tasks';
import { measureImages } from './measureImages';
import {
  requireFreeSpace,
  RESTORE_STAGING_DIRECTORY,
  runInStagingDirectory,
  type ArchiveServices,
} from './staging';

export interface ExtractedBackup {
  backup: Backup;
  /** Followed by the path in a record, it gives the extracted image's path. */
  pathPrefix: string;
  summary: BackupSummary;
}

/** Validates all of the file at `uri`, and writes only inside the staging directory. */
export function extractBackupFile(
  services: ArchiveServices,
  uri: string,
  options: TaskOptions,
): Promise<ExtractedBackup> {
  const { files, archiver } = services;

  /** The native error codes do not tell a corrupt zip from a full disk. */
  async function rethrowArchiveError(cause: unknown): Promise<never> {
    throwIfAborted(options.signal);
    await requireFreeSpace(files, 0);
    throw new BackupError('invalid', `The file at "${uri}" is not an intact zip`, { cause });
  }

  return runInStagingDirectory(services, RESTORE_STAGING_DIRECTORY, async (stagingDirectory) => {
    const archivePath = `${stagingDirectory}/backup.zip`;
    const outputDirectory = `${stagingDirectory}/contents`;
    await files.importFile(uri, archivePath);

    const listedEntries = await archiver.listEntries(archivePath).catch(rethrowArchiveError);
    // PowerShell writes backslashes, which extraction treats as separators.
    const entries = listedEntries.map(({ path, size }) => ({
      path: path.replace(/\\/g, '/'),
      size,
    }));
    const jsonEntry = validateBackupEntries(entries);
    // The records take their size a second time when they enter the key-value store.
    await requireFreeSpace(files, sumEntrySizes(entries) + jsonEntry.size);
    await archiver.extractArchive(archivePath, outputDirectory, options).catch(rethrowArchiveError);
    await files.deleteFile(archivePath);

    const jsonPath = `${outputDirectory}/${jsonEntry.path}`;
    if ((await files.getFileSize(jsonPath)) !== jsonEntry.size) {
      throw new BackupError('invalid', `${BACKUP_JSON_NAME} differs from its declared size`);
    }
    const backup = parseBackup(await files.readText(jsonPath));
    const pathPrefix = jsonPath.slice(0, -BACKUP_JSON_NAME.length);
    const imagePaths = (await measureImages(files, backup, pathPrefix)).map(({ path }) => path);
    throwIfAborted(options.signal);
    return { backup, pathPrefix, summary: summarizeBackup(backup, new Set(imagePaths)) };
  });
}
