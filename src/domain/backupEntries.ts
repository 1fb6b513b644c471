import { BackupError } from './backup';

export const BACKUP_JSON_NAME = 'backup.json';

export const MAX_ENTRY_COUNT = 500_000;
export const MAX_UNPACKED_BYTES = 200e9;
/** The JSON file is read as one string. 2,000 inspections take about 30 MB. */
export const MAX_JSON_BYTES = 200e6;

export interface ArchiveEntry {
  path: string;
  /** Unpacked, in bytes. */
  size: number;
}

/** Matches an absolute path, a drive letter, a `..` segment or a NUL character. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[A-Za-z]:|(^|[/\\])\.\.([/\\]|$)|\0/;
/** At the root, or in the one enclosing directory that zipping an unzipped backup adds. */
const JSON_PATH_PATTERN = /^(?!__MACOSX\/)([^/]+\/)?backup\.json$/;

export function sumEntrySizes(entries: ArchiveEntry[]): number {
  return entries.reduce((total, { size }) => total + size, 0);
}

/** Returns the entry of the JSON file. Throws `BackupError` when extracting would be unsafe. */
export function validateBackupEntries(entries: ArchiveEntry[]): ArchiveEntry {
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry) {
    throw new BackupError('invalid', `Entry "${unsafeEntry.path}" leaves the output directory`);
  }
  const [jsonEntry, otherJsonEntry] = entries.filter(({ path }) => JSON_PATH_PATTERN.test(path));
  if (!jsonEntry || otherJsonEntry) {
    throw new BackupError('invalid', `The archive must hold exactly one ${BACKUP_JSON_NAME}`);
  }
  const unpackedBytes = sumEntrySizes(entries);
  if (
    entries.length > MAX_ENTRY_COUNT ||
    unpackedBytes > MAX_UNPACKED_BYTES ||
    jsonEntry.size > MAX_JSON_BYTES
  ) {
    throw new BackupError(
      'tooLarge',
      `${entries.length} entries, ${unpackedBytes} bytes or ${jsonEntry.size} bytes of JSON is over a limit`,
    );
  }
  return jsonEntry;
}
