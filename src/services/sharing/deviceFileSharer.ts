import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { joinUri } from '../files/fileUri';
import { getErrorCode } from '../nativeErrors';
import type { FileSharer } from './fileSharer';

/** The directory picker rejects on cancel, with the first code on iOS and the second on Android. */
const CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The recipient sees the name on disk, so a file with another name is copied to the cache. */
async function prepareNamedFile(uri: string, fileName: string): Promise<File> {
  const source = new File(uri);
  if (source.name === fileName) return source;

  const stagingDirectory = new Directory(Paths.cache, 'sharing');
  if (stagingDirectory.exists) stagingDirectory.delete();
  stagingDirectory.create();
  const copy = new File(joinUri(stagingDirectory, fileName));
  await source.copy(copy);
  return copy;
}

/** Numbers the name, as in `Report (2).pdf`, so that saving never replaces a user's file. */
function findUnusedName(directory: Directory, fileName: string): string {
  // iOS lists accented names in decomposed form.
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  let name = fileName;
  for (let copyNumber = 2; usedNames.has(name.normalize()); copyNumber += 1) {
    name = fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return name;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

export const deviceFileSharer: FileSharer = {
  async shareFile({ uri, fileName, mimeType }) {
    const file = await prepareNamedFile(uri, fileName);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async saveFile({ uri, fileName }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';

    const file = await prepareNamedFile(uri, findUnusedName(directory, fileName));
    // On Android the directory is a `content://` tree, in which a child has no URI until it exists.
    await file.copy(directory);
    return 'saved';
  },
};
