import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { SyncError } from '../sync/syncError';
import type { CloudFiles } from './cloudFiles';
import { classifyDriveError } from './driveErrors';
import { createGoogleAuthorization } from './googleAuthorization';
import { catchErrorCode, downloadImage, readFileSize, uploadImage } from './libraryCalls';

/** The library's default of 3 s is too short for a rural connection. */
const REQUEST_TIMEOUT_MS = 60_000;

/** Android only: the Google sign-in module is not linked on iOS, and throws there on import. */
export function createDriveFiles(): CloudFiles {
  const authorization = createGoogleAuthorization();
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: REQUEST_TIMEOUT_MS,
  });
  let accessToken: string | null = null;

  async function sendRequest<T>(request: () => Promise<T>, canRefresh = true): Promise<T> {
    const usedToken = accessToken;
    if (usedToken === null) throw new SyncError('signedOut');
    storage.setProviderOptions({ accessToken: usedToken });
    try {
      return await request();
    } catch (error) {
      const failure = classifyDriveError(error);
      if (failure === null) throw error;
      if (failure !== 'tokenRejected') throw new SyncError(failure, { cause: error });
      if (!canRefresh) throw new SyncError('signedOut', { cause: error });
      // A concurrent request may have refreshed the token already.
      if (accessToken === usedToken) {
        accessToken = await authorization.refreshAccessToken(usedToken);
      }
      return sendRequest(request, false);
    }
  }

  return {
    signIn: authorization.signIn,
    readText: (path) => sendRequest(() => catchErrorCode(storage.readFile(path))),
    writeText: (path, text) => sendRequest(() => storage.writeFile(path, text)),
    getFileSize: (path) => sendRequest(() => readFileSize(storage, path)),
    uploadFile: (path, localPath) => sendRequest(() => uploadImage(storage, path, localPath)),
    downloadFile: (path, localPath) => sendRequest(() => downloadImage(storage, path, localPath)),

    async isSignedIn() {
      accessToken = await authorization.getAccessToken();
      return accessToken !== null;
    },

    async listNames(directory) {
      return (await sendRequest(() => catchErrorCode(storage.readdir(directory)))) ?? [];
    },

    async createDirectory(path) {
      await sendRequest(() =>
        catchErrorCode(storage.mkdir(path), CloudStorageErrorCode.FILE_ALREADY_EXISTS),
      );
    },

    async deleteFile(path) {
      await sendRequest(() => catchErrorCode(storage.unlink(path)));
    },
  };
}
