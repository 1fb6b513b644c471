import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { getErrorCode } from '../nativeErrors';
import { SyncError } from '../sync/syncError';
import type { CloudFiles } from './cloudFiles';
import { catchErrorCode, downloadImage, readFileSize, uploadImage } from './libraryCalls';

/** A file that is not downloaded appears as `.<name>.icloud`. */
const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

function getPlaceholderPath(path: string): string {
  return path.replace(/[^/]+$/, '.$&.icloud');
}

/** The library works on the local copy of the container, and iOS transfers it in the background. */
export function createICloudFiles(): CloudFiles {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  /** Does not wait for the download. */
  async function startDownload(path: string): Promise<void> {
    await catchErrorCode(storage.triggerSync(path), CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE);
  }

  /** The container has no URL while iCloud Drive is off for the app. */
  async function hasContainer(): Promise<boolean> {
    const request = storage.exists('');
    return (await catchErrorCode(request, CloudStorageErrorCode.DIRECTORY_NOT_FOUND)) === true;
  }

  const isSignedIn = async () => (await storage.isCloudAvailable()) && hasContainer();

  /** A write goes to this device's disk, so the account's quota cannot make it fail. */
  function rethrowWriteError(error: unknown): never {
    if (getErrorCode(error) !== CloudStorageErrorCode.WRITE_ERROR) throw error;
    throw new SyncError('deviceFull', { cause: error });
  }

  return {
    isSignedIn,
    signIn: async () => ((await isSignedIn()) ? 'signedIn' : 'unavailable'),
    createDirectory: (path) => storage.mkdir(path).catch(rethrowWriteError),
    writeText: (path, text) => storage.writeFile(path, text).catch(rethrowWriteError),
    uploadFile: (path, localPath) => uploadImage(storage, path, localPath).catch(rethrowWriteError),
    getFileSize: (path) => readFileSize(storage, path),

    async listNames(directory) {
      if (!(await storage.exists(directory))) return [];
      const names = await storage.readdir(directory);
      return names.map((name) => name.replace(PLACEHOLDER_NAME_PATTERN, '$1'));
    },

    async readText(path) {
      try {
        const text = await catchErrorCode(storage.readFile(path));
        if (text === null) await startDownload(path);
        return text;
      } catch (error) {
        if (getErrorCode(error) !== CloudStorageErrorCode.READ_ERROR) throw error;
        // The content is evicted or is not UTF-8. Empty text makes the caller report and retry it.
        await startDownload(path);
        return '';
      }
    },

    async downloadFile(path, localPath) {
      const isDownloaded = await downloadImage(storage, path, localPath).catch(rethrowWriteError);
      if (!isDownloaded) await startDownload(path);
      return isDownloaded;
    },

    async deleteFile(path) {
      for (const candidatePath of [path, getPlaceholderPath(path)]) {
        if (await storage.exists(candidatePath)) await storage.unlink(candidatePath);
      }
    },
  };
}
