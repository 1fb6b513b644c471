import { identifierSchema } from '@/domain/record';

import type { Storage } from './storage';

/** Names the record set in use. A restore writes a new set, then switches with this one key. */
export const ACTIVE_RECORD_SET_KEY = 'active-record-set';
const RECORD_SETS_PREFIX = 'records/';
const INITIAL_RECORD_SET_ID = 'initial';

export interface RecordKeys {
  recordSetId: string;
  prefix: string;
  profile: string;
  savedNotes: string;
  staleIndexIds: string;
  syncSettings: string;
  syncProgress: string;
  /** Followed by an inspection's id. */
  inspectionPrefix: string;
  /** Followed by the first character of the ids that the shard holds. */
  indexShardPrefix: string;
}

export function createRecordKeys(recordSetId: string): RecordKeys {
  const prefix = `${RECORD_SETS_PREFIX}${recordSetId}/`;
  return {
    recordSetId,
    prefix,
    profile: `${prefix}profile`,
    savedNotes: `${prefix}saved-notes`,
    staleIndexIds: `${prefix}stale-index-ids`,
    syncSettings: `${prefix}sync-settings`,
    syncProgress: `${prefix}sync-progress`,
    inspectionPrefix: `${prefix}inspection/`,
    indexShardPrefix: `${prefix}index/`,
  };
}

export async function loadRecordKeys(storage: Storage): Promise<RecordKeys> {
  const pointer = await storage.readValue(ACTIVE_RECORD_SET_KEY, identifierSchema);
  if (pointer.status === 'invalid') {
    throw new Error(`The value at key "${ACTIVE_RECORD_SET_KEY}" is not a record set id`);
  }
  return createRecordKeys(pointer.status === 'valid' ? pointer.value : INITIAL_RECORD_SET_ID);
}
