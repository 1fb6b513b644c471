import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './fileStore';
import { joinUri } from './fileUri';

const getUri = (path: string) => joinUri(Paths.document, path);
const getFile = (path: string) => new File(getUri(path));
const getDirectory = (path: string) => new Directory(getUri(path));

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Builds paths from names, because iOS lists `/var/...` as `/private/var/...`. */
function listFilePaths(directory: Directory, directoryPath: string): string[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(entry, path) : [path];
  });
}

export const deviceFileStore: FileStore = {
  getUri,

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? listFilePaths(directory, directoryPath) : [];
  },

  async readText(path) {
    return getFile(path).text();
  },

  async readBase64(path) {
    return getFile(path).base64();
  },

  async writeText(path, text) {
    prepareDestination(path).write(text);
  },

  async writeBase64(path, base64) {
    prepareDestination(path).write(base64, { encoding: 'base64' });
  },

  async importFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },

  async copyFile(sourcePath, path) {
    await getFile(sourcePath).copy(prepareDestination(path), { overwrite: true });
  },

  async moveFile(sourcePath, path) {
    await getFile(sourcePath).move(prepareDestination(path), { overwrite: true });
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },

  async deleteTemporaryFile(uri) {
    deleteIfExists(new File(uri));
  },

  async deleteDirectory(directoryPath) {
    deleteIfExists(getDirectory(directoryPath));
  },

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
