import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createCloudSync } from '@/services/sync/createCloudSync';
import { SyncError } from '@/services/sync/syncError';

/** One user's cloud account, which several devices can share. */
export function createCloudAccount() {
  return { contents: new Map<string, Buffer>(), directories: new Set(['']), isFull: false };
}

export function createTestNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

const getParentPath = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** `connection` selects this device's faults, and logs its requests. */
function createSimulatedCloudFiles(connection, files, network) {
  const isAvailable = (path) =>
    connection.account.contents.has(path) && connection.isDownloaded(path);

  function storeBytes(path, bytes) {
    const { contents, directories, isFull } = connection.account;
    if (isFull) throw new SyncError('cloudFull');
    if (!directories.has(getParentPath(path))) throw new Error(`No parent directory for "${path}"`);
    contents.set(path, bytes);
  }

  /** A fault can hit before the request takes effect, or after, when only the response is lost. */
  function createRequest(operation, perform) {
    return async (path, argument) => {
      connection.requests.push({ operation, path });
      if (!(await network.isOnline())) throw new Error('The network is offline');
      await connection.onRequest(operation, path);
      const result = await perform(path, argument);
      await connection.onResponse(operation, path);
      return result;
    };
  }

  const operations = {
    signIn: () => connection.signInResult,
    isSignedIn: () => connection.isSignedIn,
    listNames: (directory) =>
      [...connection.account.contents.keys(), ...connection.account.directories]
        .filter((path) => path !== '' && getParentPath(path) === directory)
        .filter((path) => connection.isListed(path))
        .map((path) => path.slice(path.lastIndexOf('/') + 1)),
    createDirectory: (path) => void connection.account.directories.add(path),
    readText: (path) =>
      isAvailable(path) ? connection.account.contents.get(path).toString() : null,
    writeText: (path, text) => storeBytes(path, Buffer.from(text)),
    getFileSize: (path) => connection.account.contents.get(path)?.length ?? null,
    deleteFile: (path) => void connection.account.contents.delete(path),
    async uploadFile(path, localPath) {
      // Drive creates an empty file, and sends the content in a second request.
      storeBytes(path, Buffer.alloc(0));
      await connection.onRequest('uploadContent', path);
      storeBytes(path, files.readBytes(localPath));
    },
    downloadFile(path, localPath) {
      if (isAvailable(path)) files.contents.set(localPath, connection.account.contents.get(path));
      return isAvailable(path);
    },
  };
  return Object.fromEntries(
    Object.entries(operations).map(([name, perform]) => [name, createRequest(name, perform)]),
  );
}

/** The app's real sync service over a simulated cloud file API. */
export function createSimulatedCloudSync({
  files,
  network,
  account = createCloudAccount(),
  createId = randomUUID,
}) {
  const connection = {
    account,
    signInResult: 'signedIn',
    isSignedIn: true,
    isListed: (_path: string) => true,
    isDownloaded: (_path: string) => true,
    onRequest: (_operation: string, _path: string): unknown => undefined,
    onResponse: (_operation: string, _path: string): unknown => undefined,
    requests: [] as { operation: string; path: string }[],
    loadCount: 0,
  };
  async function loadCloudFiles() {
    connection.loadCount += 1;
    return createSimulatedCloudFiles(connection, files, network);
  }
  const dependencies = { providerName: 'iCloud', loadCloudFiles, network, createId };
  return { ...createCloudSync(dependencies), connection };
}
