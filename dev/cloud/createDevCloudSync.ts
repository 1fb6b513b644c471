import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { CloudFiles } from '@/services/cloud/cloudFiles';
import type { FileStore } from '@/services/files/fileStore';
import { createCloudSync } from '@/services/sync/createCloudSync';
import { SyncError } from '@/services/sync/syncError';
import { SYNC_FORMAT_VERSION } from '@/services/sync/syncRecord';
import type { CloudSync } from '@/services/sync/syncStore';

import { simulateFault } from '../outcomes/simulate';
import { getDevSetting } from '../settings/devSettings';
import { devNetwork } from './devNetwork';

/** Loading sample data keeps this directory, so the app then syncs like a second device. */
const CLOUD_DIRECTORY = 'dev-cloud';

const UNREADABLE_FILES = new Map([
  ['inspection_corrupt.dev.1.json', '{"formatVersion":'],
  ['inspection_newer.dev.1.json', JSON.stringify({ formatVersion: SYNC_FORMAT_VERSION + 1 })],
]);

function getStoredPath(cloudPath: string): string {
  return cloudPath ? `${CLOUD_DIRECTORY}/${cloudPath}` : CLOUD_DIRECTORY;
}

function requireCloudSpace(): void {
  if (getDevSetting('cloud') === 'full') throw new SyncError('cloudFull');
}

function createDevCloudFiles(files: FileStore): CloudFiles {
  return {
    isSignedIn: async () => getDevSetting('cloud') !== 'signedOut',
    createDirectory: async () => {},
    getFileSize: (path) => files.getFileSize(getStoredPath(path)),
    deleteFile: (path) => files.deleteFile(getStoredPath(path)),
    readText: async (path) => UNREADABLE_FILES.get(path) ?? files.readText(getStoredPath(path)),

    async signIn() {
      const outcome = getDevSetting('cloud');
      if (outcome === 'signInCancelled') return 'cancelled';
      return outcome === 'signedOut' ? 'unavailable' : 'signedIn';
    },

    async listNames(directory) {
      const outcome = getDevSetting('cloud');
      const storedDirectory = getStoredPath(directory);
      const paths = await files.listFiles(storedDirectory);
      const names = paths.map((path) => path.slice(storedDirectory.length + 1).replace(/\/.*/, ''));
      if (directory === '') await simulateFault(outcome);
      if (directory === '' && outcome === 'unreadableFiles') names.push(...UNREADABLE_FILES.keys());
      return Array.from(new Set(names));
    },

    async writeText(path, text) {
      requireCloudSpace();
      await files.writeText(getStoredPath(path), text);
    },

    async uploadFile(path, localPath) {
      requireCloudSpace();
      await files.copyFile(localPath, getStoredPath(path));
    },

    async downloadFile(path, localPath) {
      if (getDevSetting('cloud') === 'photosDelayed') return false;
      await files.copyFile(getStoredPath(path), localPath);
      return true;
    },
  };
}

/** The app's real sync over a directory on this device. */
export function createDevCloudSync(files: FileStore): CloudSync {
  return createCloudSync({
    providerName: Platform.OS === 'android' ? 'Google Drive' : 'iCloud',
    loadCloudFiles: async () => createDevCloudFiles(files),
    network: devNetwork,
    createId: randomUUID,
  });
}
