import type { ArchiveEntry } from '@/domain/backupEntries';
import type { TaskOptions } from '../tasks';

/** Zip files. Every path is relative to the documents directory, as in `FileStore`. */
export interface Archiver {
  /**
   * Names each entry by its path below `sourceDirectory`. The parent directory of `archivePath`
   * must exist and the file must not.
   */
  createArchive(sourceDirectory: string, archivePath: string, signal: AbortSignal): Promise<void>;
  /** Reads the zip's directory without extracting. Rejects when the file is not a zip. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string, options: TaskOptions): Promise<void>;
}
