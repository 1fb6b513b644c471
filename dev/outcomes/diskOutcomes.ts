import type { FileStore } from '@/services/files/fileStore';
import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

import { getDevSetting } from '../settings/devSettings';

function requireDiskSpace<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
  return async (...args: Args) => {
    if (getDevSetting('disk') === 'full') throw new Error('ENOSPC: no space left on device');
    await write(...args);
  };
}

export function addFileOutcomes(files: FileStore): FileStore {
  return {
    ...files,
    writeText: requireDiskSpace(files.writeText),
    writeBase64: requireDiskSpace(files.writeBase64),
    importFile: requireDiskSpace(files.importFile),
    copyFile: requireDiskSpace(files.copyFile),
    getFreeBytes: async () => (getDevSetting('disk') === 'full' ? 0 : files.getFreeBytes()),
  };
}

export function addKeyValueOutcomes(keyValueStore: KeyValueStore): KeyValueStore {
  return { ...keyValueStore, setItem: requireDiskSpace(keyValueStore.setItem) };
}
