import type { FileStore } from '@/services/files/fileStore';

import { decodeBase64, encodeBase64 } from './base64';
import {
  deleteBlob,
  findBlob,
  getBlob,
  getBlobUri,
  listBlobPaths,
  readUri,
  writeBlob,
} from './blobStore';

export const browserFileStore: FileStore = {
  getUri: getBlobUri,
  getFileSize: async (path) => findBlob(path)?.size ?? null,
  listFiles: async (directory) => listBlobPaths(directory),
  readText: async (path) => getBlob(path).text(),
  readBase64: async (path) => encodeBase64(getBlob(path)),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  writeBase64: async (path, base64) => writeBlob(path, decodeBase64(base64)),
  importFile: async (sourceUri, path) => writeBlob(path, await readUri(sourceUri)),
  copyFile: async (sourcePath, path) => writeBlob(path, getBlob(sourcePath)),
  async moveFile(sourcePath, path) {
    await writeBlob(path, getBlob(sourcePath));
    await deleteBlob(sourcePath);
  },
  deleteFile: deleteBlob,
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  async deleteDirectory(directory) {
    await Promise.all(listBlobPaths(directory).map(deleteBlob));
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
