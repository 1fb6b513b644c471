import { BackupError } from '@/domain/backup';

import type { FileStore } from '../files/fileStore';
import type { Services } from '../services';

/** Holds only temporary files. Each launch deletes it. */
export const STAGING_DIRECTORY = 'staging';
export const BACKUP_STAGING_DIRECTORY = `${STAGING_DIRECTORY}/backup`;
export const RESTORE_STAGING_DIRECTORY = `${STAGING_DIRECTORY}/restore`;

/** Stays free, so that the app can still store an edit. */
const RESERVED_BYTES = 20e6;

export type ArchiveServices = Pick<Services, 'files' | 'archiver' | 'createId'>;

export class InsufficientSpaceError extends BackupError {
  constructor(readonly missingBytes: number) {
    super('noSpace', `The disk needs ${missingBytes} more free bytes`);
  }
}

export async function requireFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const missingBytes = byteCount + RESERVED_BYTES - (await files.getFreeBytes());
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}

/**
 * Empties `parentDirectory` and gives `task` a new directory in it, which is deleted when `task`
 * rejects. The name is unique because a cancelled native zip call may still be writing.
 */
export async function runInStagingDirectory<T>(
  { files, createId }: ArchiveServices,
  parentDirectory: string,
  task: (directory: string) => Promise<T>,
): Promise<T> {
  await files.deleteDirectory(parentDirectory);
  try {
    return await task(`${parentDirectory}/${createId()}`);
  } catch (error) {
    await Promise.allSettled([files.deleteDirectory(parentDirectory)]);
    throw error;
  }
}
