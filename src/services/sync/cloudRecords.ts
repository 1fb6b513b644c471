import { compareStrings } from '@/domain/record';

import type { CloudFiles } from '../cloud/cloudFiles';
import { decodeSyncRecord, encodeSyncRecord, getRecordKey, type SyncRecord } from './syncRecord';
import type { PullPage, SkipReason, SyncCursor, SyncStore } from './syncStore';

/** `<key>.<version id>.json`, where a version id is `<device id>.<unique id>`. */
const RECORD_NAME_PATTERN = /^([\w.-]+)\.([\w-]+\.[\w-]+)\.json$/;
const KEYS_PER_PAGE = 25;

interface Dependencies {
  cloud: CloudFiles;
  deviceId: string;
  createUniqueId(): string;
  listRootNames(): Promise<string[]>;
}

function getRecordName(key: string, versionId: string): string {
  return `${key}.${versionId}.json`;
}

function appendValue<T>(listsByKey: Map<string, T[]>, key: string, value: T): void {
  listsByKey.set(key, [...(listsByKey.get(key) ?? []), value]);
}

function partitionVersions(names: string[], since: SyncCursor) {
  const receivedIds = new Map<string, string[]>();
  const newIds = new Map<string, string[]>();
  // Sorting puts code packs before the inspections that use them.
  for (const name of [...names].sort(compareStrings)) {
    const [, key, versionId] = RECORD_NAME_PATTERN.exec(name) ?? [];
    if (!key || !versionId) continue;
    appendValue(since.get(key)?.includes(versionId) ? receivedIds : newIds, key, versionId);
  }
  return { receivedIds, newIds };
}

/** A version's file is never rewritten, so its name alone says whether it has been received. */
export function createCloudRecords({
  cloud,
  deviceId,
  createUniqueId,
  listRootNames,
}: Dependencies): Pick<SyncStore, 'pullRecords' | 'pushRecord'> {
  async function readVersion(key: string, versionId: string) {
    const text = await cloud.readText(getRecordName(key, versionId));
    const result: SyncRecord | SkipReason =
      text === null ? 'downloading' : decodeSyncRecord(text, key);
    return { key, versionId, result };
  }

  async function pullPage(since: SyncCursor, newIds: [string, string[]][]): Promise<PullPage> {
    const versions = await Promise.all(
      newIds.slice(0, KEYS_PER_PAGE).flatMap(([key, ids]) => ids.map((id) => readVersion(key, id))),
    );
    const cursor = new Map(since);
    const recordsByKey = new Map<string, SyncRecord[]>();
    const skipReasons: SkipReason[] = [];
    for (const { key, versionId, result } of versions) {
      if (typeof result === 'string') {
        skipReasons.push(result);
      } else {
        appendValue(recordsByKey, key, result);
        appendValue(cursor, key, versionId);
      }
    }
    const laterIds = newIds.slice(KEYS_PER_PAGE);
    const pullNextPage = laterIds.length > 0 ? () => pullPage(cursor, laterIds) : null;
    return { recordsByKey, skipReasons, cursor, pullNextPage };
  }

  return {
    async pullRecords(since) {
      const { receivedIds, newIds } = partitionVersions(await listRootNames(), since);
      return pullPage(receivedIds, Array.from(newIds));
    },

    async pushRecord(record, since) {
      const key = getRecordKey(record);
      const versionId = `${deviceId}.${createUniqueId()}`;
      await cloud.writeText(getRecordName(key, versionId), encodeSyncRecord(record));
      const remainingIds = [versionId];
      for (const id of since?.get(key) ?? []) {
        if (id.startsWith(`${deviceId}.`)) await cloud.deleteFile(getRecordName(key, id));
        else remainingIds.push(id);
      }
      return remainingIds;
    },
  };
}
