import { imagePathSchema } from '@/domain/filePaths';

import type { CloudFiles } from '../cloud/cloudFiles';
import type { CloudImage, SyncImageStore } from './syncStore';

/** Followed by the id of the one device that writes below it. */
const DEVICE_DIRECTORY_PREFIX = 'images.';
/** Present in a directory from before an upload until after it, when a file may be empty. */
const UPLOAD_MARKER_NAME = 'uploading';

interface Dependencies {
  cloud: CloudFiles;
  deviceId: string;
  /** The names that the latest listing of the root returned. */
  getRootNames(): Promise<string[]>;
}

/** Maps `inspections/<id>/a.jpg` to `images.<device id>/<id>/a.jpg`: each level costs a request. */
function getCloudPath(deviceId: string, localPath: string): string {
  return `${DEVICE_DIRECTORY_PREFIX}${deviceId}/${localPath.replace(/^inspections\//, '')}`;
}

export function createCloudImages({
  cloud,
  deviceId: ownDeviceId,
  getRootNames,
}: Dependencies): SyncImageStore {
  async function listDeviceIds(): Promise<string[]> {
    const deviceIds = (await getRootNames())
      .filter((name) => name.startsWith(DEVICE_DIRECTORY_PREFIX))
      .map((name) => name.slice(DEVICE_DIRECTORY_PREFIX.length));
    return Array.from(new Set([ownDeviceId, ...deviceIds]));
  }

  async function listDeviceImages(deviceId: string, directory: string): Promise<CloudImage[]> {
    const names = await cloud.listNames(getCloudPath(deviceId, directory));
    const mayHoldEmptyFile = names.includes(UPLOAD_MARKER_NAME);
    const images: CloudImage[] = [];
    for (const path of names.map((name) => `${directory}/${name}`)) {
      if (!imagePathSchema.safeParse(path).success) continue;
      const cloudPath = getCloudPath(deviceId, path);
      const isEmpty = mayHoldEmptyFile && (await cloud.getFileSize(cloudPath)) === 0;
      if (!isEmpty) images.push({ path, deviceId });
      // The next upload removes the marker, after which an empty file would pass as complete.
      else if (deviceId === ownDeviceId) await cloud.deleteFile(cloudPath);
    }
    return images;
  }

  return {
    pullImage: ({ path, deviceId }) => cloud.downloadFile(getCloudPath(deviceId, path), path),
    deleteImage: (path) => cloud.deleteFile(getCloudPath(ownDeviceId, path)),

    async listImages(directory) {
      const images: CloudImage[] = [];
      for (const deviceId of await listDeviceIds()) {
        images.push(...(await listDeviceImages(deviceId, directory)));
      }
      return images;
    },

    async pushImages(directory, paths) {
      if (paths.length === 0) return;
      const markerPath = getCloudPath(ownDeviceId, `${directory}/${UPLOAD_MARKER_NAME}`);
      await cloud.createDirectory(DEVICE_DIRECTORY_PREFIX + ownDeviceId);
      await cloud.createDirectory(getCloudPath(ownDeviceId, directory));
      await cloud.writeText(markerPath, UPLOAD_MARKER_NAME);
      for (const path of paths) {
        await cloud.uploadFile(getCloudPath(ownDeviceId, path), path);
      }
      await cloud.deleteFile(markerPath);
    },
  };
}
