import type { StoredInspection } from '@/domain/inspection';
import { mergeInspections, mergeProfiles, mergeSavedNotes } from '@/domain/merge';
import type { Profile, SavedNote } from '@/domain/profile';
import { SyncError } from '@/services/sync/syncError';
import type { SyncRecord } from '@/services/sync/syncRecord';

import { ignoreUnreadableInspection } from './localRecords';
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

function applyProfiles({ stores }: SyncSession, versions: Profile[]): AppliedRecord {
  const local = stores.profile.getState();
  const profile = (local ? [local, ...versions] : versions).reduce(mergeProfiles);
  if (profile !== local) stores.profile.setValue(profile);
  const isInCloud = isContained(profile, versions, mergeProfiles);
  return { record: { kind: 'profile', profile }, isInCloud };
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
        records.flatMap((each) => ('profile' in each ? [each.profile] : [])),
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
