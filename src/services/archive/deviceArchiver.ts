import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { deviceFileStore } from '../files/deviceFileStore';
import type { Archiver } from './archiver';

/** The library strips `file://` from a URI but does not decode the rest. */
function getNativePath(path: string): string {
  return decodeURIComponent(deviceFileStore.getUri(path));
}

export const deviceArchiver: Archiver = {
  async createArchive(sourceDirectory, archivePath, signal) {
    // iOS checks for cancellation between files only when the source is an array.
    await zip([getNativePath(sourceDirectory)], getNativePath(archivePath), {
      compressionLevel: BEST_SPEED,
      signal,
    });
  },

  listEntries: (archivePath) => listContents(getNativePath(archivePath)),

  async extractArchive(archivePath, outputDirectory, { signal, onProgress }) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await unzip(getNativePath(archivePath), getNativePath(outputDirectory), { signal });
    } finally {
      subscription.remove();
    }
  },
};
