import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { CloudStorageErrorCode, type CloudStorage } from 'react-native-cloud-storage';

import { deviceFileStore } from '../files/deviceFileStore';
import { joinUri } from '../files/fileUri';
import { getErrorCode } from '../nativeErrors';
import { SyncError } from '../sync/syncError';

/** Resolves with null when `request` rejects with `code`. */
export function catchErrorCode<T>(
  request: Promise<T>,
  code = CloudStorageErrorCode.FILE_NOT_FOUND,
): Promise<T | null> {
  return request.catch((error: unknown) => {
    if (getErrorCode(error) === code) return null;
    throw error;
  });
}

/** The library takes a file system path, not a URI. */
function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function readFileSize(storage: CloudStorage, path: string): Promise<number | null> {
  const stat = await catchErrorCode(storage.stat(path));
  // Drive reports the size as a decimal string.
  return stat && Number(stat.size);
}

export function uploadImage(storage: CloudStorage, path: string, localPath: string): Promise<void> {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return storage.uploadFile(path, toAbsolutePath(deviceFileStore.getUri(localPath)), { mimeType });
}

/**
 * Goes through a new temporary file: an interrupted download leaves a partial one, and iCloud
 * rejects a destination that exists. Resolves with false when there is no file at `path`.
 */
export async function downloadImage(
  storage: CloudStorage,
  path: string,
  localPath: string,
): Promise<boolean> {
  const uri = joinUri(Paths.cache, `download-${randomUUID()}`);
  const download = storage.downloadFile(path, toAbsolutePath(uri)).then(() => true);
  if (!(await catchErrorCode(download))) return false;
  await deviceFileStore.importFile(uri, localPath).catch((cause: unknown) => {
    throw new SyncError('deviceFull', { cause });
  });
  return true;
}
