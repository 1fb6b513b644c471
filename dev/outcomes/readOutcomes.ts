import type { FileStore } from '@/services/files/fileStore';
import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

import { getDevSetting } from '../settings/devSettings';
import { simulateFault } from './simulate';

const CORRUPT_KEY_PATTERNS: Record<string, RegExp> = {
  corruptInspections: /\/inspection\//,
  corruptProfile: /\/profile$/,
};

/** Changes only what a read returns, so the stored values are intact afterwards. */
export function addValueReadOutcomes(keyValueStore: KeyValueStore): KeyValueStore {
  return {
    ...keyValueStore,
    async getItem(key) {
      const outcome = getDevSetting('reading');
      await simulateFault(outcome);
      return CORRUPT_KEY_PATTERNS[outcome]?.test(key) ? '{' : keyValueStore.getItem(key);
    },
  };
}

/** A damaged photo has a size, but does not load. */
export function addFileReadOutcomes(files: FileStore): FileStore {
  const resolvePath = (path: string, failingOutcomes: string[]) =>
    failingOutcomes.includes(getDevSetting('reading'))
      ? path.replace(/\.jpg$/, '-missing.jpg')
      : path;
  return {
    ...files,
    getUri: (path) => files.getUri(resolvePath(path, ['missingPhotos', 'damagedPhotos'])),
    getFileSize: (path) => files.getFileSize(resolvePath(path, ['missingPhotos'])),
  };
}
