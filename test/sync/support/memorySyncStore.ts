import { getRecordKey } from '@/services/sync/syncRecord';

export function createMemoryAccount() {
  return { versions: new Map(), images: new Map(), versionCount: 0 };
}

/** The in-memory fake of `SyncStore`. Devices that share `account` see each other's pushes. */
export function createMemorySyncStore({ account, deviceId, files, network }) {
  const getImageId = (image) => `${image.deviceId}:${image.path}`;

  function rejectWhenOffline(operation) {
    return async (...args) => {
      if (!(await network.isOnline())) throw new Error('The network is offline');
      return operation(...args);
    };
  }

  return {
    getStatus: async () => ((await network.isOnline()) ? 'ready' : 'offline'),

    pullRecords: rejectWhenOffline((since) => {
      const cursor = new Map();
      const recordsByKey = new Map();
      for (const [id, { key, record }] of account.versions) {
        cursor.set(key, [...(cursor.get(key) ?? []), id]);
        if (since.get(key)?.includes(id)) continue;
        recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
      }
      return { recordsByKey, cursor, skipReasons: [], pullNextPage: null };
    }),

    pushRecord: rejectWhenOffline((record, since) => {
      const key = getRecordKey(record);
      const versionId = String((account.versionCount += 1));
      account.versions.set(versionId, { key, record, deviceId });
      const receivedIds = since?.get(key) ?? [];
      for (const id of receivedIds) {
        if (account.versions.get(id)?.deviceId === deviceId) account.versions.delete(id);
      }
      return [versionId, ...receivedIds.filter((id) => account.versions.has(id))];
    }),

    listImages: rejectWhenOffline((directory) =>
      Array.from(account.images.values(), ({ image }) => image).filter(({ path }) =>
        path.startsWith(`${directory}/`),
      ),
    ),

    pushImages: rejectWhenOffline((_directory, paths) => {
      for (const path of paths) {
        const image = { path, deviceId };
        account.images.set(getImageId(image), { image, bytes: files.readBytes(path) });
      }
    }),

    pullImage: rejectWhenOffline((image) => {
      const entry = account.images.get(getImageId(image));
      if (entry) files.contents.set(image.path, entry.bytes);
      return entry !== undefined;
    }),

    deleteImage: rejectWhenOffline((path) => {
      account.images.delete(getImageId({ path, deviceId }));
    }),
  };
}
