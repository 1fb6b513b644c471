import type { StoredInspection } from '@/domain/inspection';
import { mergeInspections, mergeSavedNotes } from '@/domain/merge';
import type { SavedNote } from '@/domain/profile';
import { SyncError } from '@/services/sync/syncError';
import type { ProfileRecord, SyncRecord } from '@/services/sync/syncRecord';

import { getLocalProfile, ignoreUnreadableInspection } from './localRecords';
import { mergeProfileRecords } from './mergeProfileRecords';
import type { SyncSession } from './syncSession';

export interface AppliedRecord {
  /** The local record after the merge. */
  record: SyncRecord;
  /** True when one of the pulled versions holds all of `record`, so that a push would add nothing. */
  isInCloud: boolean;
}

function isContained<T>(merged: T, versions: T[], merge: (left: T, right: T) => T): boolean {
  return versions.some((version) => merge(version, merged) === version);
}

/** Markers go last, so that each is compared with all the live copies together. */
function mergeCopies(copies: StoredInspection[]): StoredInspection {
  const liveCopies = copies.filter((copy) => copy.deletedAt === null);
  const markers = copies.filter((copy) => copy.deletedAt !== null);
  return [...liveCopies, ...markers].reduce(mergeInspections);
}

async function applyInspections(
  { stores }: SyncSession,
  id: string,
  versions: StoredInspection[],
): Promise<AppliedRecord | null> {
  let applied: AppliedRecord | null = null;
  await stores.inspections.replaceInspection(id, (current) => {
    const inspection = mergeCopies(current ? [current, ...versions] : versions);
    const isInCloud = isContained(inspection, versions, mergeInspections);
    applied = { record: { kind: 'inspection', inspection }, isInCloud };
    return inspection;
  });
  return applied;
}

function applyProfiles(session: SyncSession, versions: ProfileRecord[]): AppliedRecord {
  const local = getLocalProfile(session);
  // The pulled versions merge first, so that an outdated one cannot fill a blank local field.
  const pulled = versions.reduce(mergeProfileRecords);
  const record = local ? mergeProfileRecords(local, pulled) : pulled;
  if (record.profile !== local?.profile) session.stores.profile.setValue(record.profile);
  session.progress.profileOriginIds = record.originIds;
  return { record, isInCloud: isContained(record, versions, mergeProfileRecords) };
}

function applySavedNotes({ stores }: SyncSession, versions: SavedNote[][]): AppliedRecord {
  const local = stores.savedNotes.getState();
  const savedNotes = versions.reduce(mergeSavedNotes, local);
  if (savedNotes !== local) stores.savedNotes.setValue(savedNotes);
  const isInCloud = isContained(savedNotes, versions, mergeSavedNotes);
  return { record: { kind: 'savedNotes', savedNotes }, isInCloud };
}

/** Merges one key's pulled versions into the stores. Null: the local inspection is unreadable. */
export async function applyRecords(
  session: SyncSession,
  records: SyncRecord[],
): Promise<AppliedRecord | null> {
  const [record] = records;
  switch (record?.kind) {
    case 'inspection': {
      const versions = records.flatMap((each) => ('inspection' in each ? [each.inspection] : []));
      return applyInspections(session, record.inspection.id, versions).catch(
        ignoreUnreadableInspection,
      );
    }
    case 'profile':
      return applyProfiles(
        session,
        records.filter((each) => each.kind === 'profile'),
      );
    case 'savedNotes':
      return applySavedNotes(
        session,
        records.flatMap((each) => ('savedNotes' in each ? [each.savedNotes] : [])),
      );
    case 'codePack':
      await session.stores.codePacks.installPack(record.codePack).catch((cause: unknown) => {
        throw new SyncError('deviceFull', { cause });
      });
      return { record, isInCloud: true };
    case undefined:
      return null;
  }
}
