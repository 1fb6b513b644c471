import { computeHash } from '@/domain/hash';
import { computeRevision } from '@/domain/inspectionSummary';
import {
  INSPECTION_KEY_PREFIX,
  PROFILE_KEY,
  SAVED_NOTES_KEY,
  type SyncRecord,
} from '@/services/sync/syncRecord';

import { UnreadableInspectionError } from '../inspectionStore';
import { isSynced, type SyncProgress } from './syncProgress';
import type { RecordStores, SyncSession } from './syncSession';

export function computeRecordRevision(record: SyncRecord): string {
  switch (record.kind) {
    case 'inspection':
      return computeRevision(record.inspection);
    case 'profile':
      return computeHash(record.profile);
    case 'savedNotes':
      return computeHash(record.savedNotes);
    case 'codePack':
      return record.codePack.version;
  }
}

/** The durable queue: the keys whose stored revision the cloud is not known to contain. */
export function listPendingKeys(stores: RecordStores, progress: SyncProgress): string[] {
  const profile = stores.profile.getState();
  const savedNotes = stores.savedNotes.getState();
  const revisions = new Map<string, string>();
  if (profile) revisions.set(PROFILE_KEY, computeHash(profile));
  if (savedNotes.length > 0) revisions.set(SAVED_NOTES_KEY, computeHash(savedNotes));
  for (const { id, revision } of stores.index.state.getState().entries) {
    revisions.set(INSPECTION_KEY_PREFIX + id, revision);
  }
  return Array.from(revisions)
    .filter(([key, revision]) => !isSynced(progress, key, revision))
    .map(([key]) => key);
}

/** One unreadable inspection must not stop the others from syncing. */
export function ignoreUnreadableInspection(error: unknown): null {
  if (error instanceof UnreadableInspectionError) return null;
  throw error;
}

/** Resolves with null when this device has no readable record for `key`. */
export async function readLocalRecord(
  session: SyncSession,
  key: string,
): Promise<SyncRecord | null> {
  const { savedNotes, inspections } = session.stores;
  const profile = session.stores.profile.getState();
  if (key === PROFILE_KEY) return profile && { kind: 'profile', profile };
  if (key === SAVED_NOTES_KEY) return { kind: 'savedNotes', savedNotes: savedNotes.getState() };
  const inspection = await inspections
    .readInspection(key.slice(INSPECTION_KEY_PREFIX.length))
    .catch(ignoreUnreadableInspection);
  return inspection && { kind: 'inspection', inspection };
}
