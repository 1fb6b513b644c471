import { File } from 'expo-file-system';

const DIRECTORY = Symbol('directory');

function throwNativeError(code) {
  throw Object.assign(new Error(code), { code });
}

const getPlaceholderPath = (path) => path.replace(/[^/]+$/, '.$&.icloud');

/** The library's iCloud module, with the error codes of its Swift source. */
export function createSimulatedICloud() {
  const entries = new Map<string, string | symbol>([['', DIRECTORY]]);
  const iCloud = { entries, hasAccount: true, hasContainer: true, requestedPaths: [] };

  const readEntry = (path) => entries.get(path) ?? throwNativeError('ERR_FILE_NOT_FOUND');

  function renameEntry(path, newPath) {
    entries.set(newPath, readEntry(path));
    entries.delete(path);
  }

  return Object.assign(iCloud, {
    evictFile: (path) => renameEntry(path, getPlaceholderPath(path)),
    finishDownloads: () =>
      iCloud.requestedPaths
        .splice(0)
        .forEach((path) => renameEntry(getPlaceholderPath(path), path)),
    nativeModule: {
      isCloudAvailable: async () => iCloud.hasAccount,
      fileExists: async (path) =>
        iCloud.hasContainer ? entries.has(path) : throwNativeError('ERR_DIRECTORY_NOT_FOUND'),
      createDirectory: async (path) => void entries.set(path, DIRECTORY),
      createFile: async (path, text) => void entries.set(path, text),
      readFile: async (path) => readEntry(path),
      statFile: async (path) => ({ size: readEntry(path).length }),
      deleteFile: async (path) => entries.delete(path) || throwNativeError('ERR_DELETE_ERROR'),
      async listFiles(directory) {
        if (!entries.has(directory)) throwNativeError('ERR_READ_ERROR');
        const prefix = directory && `${directory}/`;
        return Array.from(entries.keys())
          .filter((path) => path.startsWith(prefix))
          .map((path) => path.slice(prefix.length))
          .filter((name) => name !== '' && !name.includes('/'));
      },
      async triggerSync(path) {
        if (!entries.has(getPlaceholderPath(path))) throwNativeError('ERR_FILE_NOT_DOWNLOADABLE');
        iCloud.requestedPaths.push(path);
      },
      async uploadFile(path, localPath) {
        if (!localPath.startsWith('/')) throwNativeError('ERR_FILE_NOT_FOUND');
        entries.set(path, await new File(`file://${localPath}`).text());
      },
      async downloadFile(path, localPath) {
        const file = new File(`file://${localPath}`);
        if (file.exists) throwNativeError('ERR_FILE_EXISTS');
        file.write(readEntry(path));
      },
    },
  });
}
