import { serializeCanonically } from './hash';
import {
  RECORD_LIST_KEYS,
  SINGLE_RECORD_KEYS,
  type Inspection,
  type StoredInspection,
} from './inspection';
import { getLatestTimestamp } from './inspectionEdits';
import { PROFILE_FIELDS, type Profile, type SavedNote } from './profile';
import { compareStrings, type SyncedRecord } from './record';

// Every merge here is idempotent, is commutative apart from the order of list elements, and
// returns `left` itself when `right` adds nothing.

/** The later `updatedAt` wins. A tie goes to the greater canonical JSON. */
function mergeRecords<T extends SyncedRecord>(left: T, right: T): T {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt > right.updatedAt ? left : right;
  // Nearly every tie is an unchanged record, and plain JSON is much cheaper to produce.
  if (JSON.stringify(left) === JSON.stringify(right)) return left;
  return serializeCanonically(left) >= serializeCanonically(right) ? left : right;
}

function mergeRecordLists<T extends SyncedRecord & { id: string }>(left: T[], right: T[]): T[] {
  const recordsById = new Map(left.map((record) => [record.id, record]));
  for (const record of right) {
    const leftRecord = recordsById.get(record.id);
    recordsById.set(record.id, leftRecord ? mergeRecords(leftRecord, record) : record);
  }
  const records = Array.from(recordsById.values());
  return records.every((record, index) => record === left[index]) ? left : records;
}

function mergeLiveInspections(left: Inspection, right: Inspection): Inspection {
  const mergedFields = [
    ...SINGLE_RECORD_KEYS.map((key) => [key, mergeRecords(left[key], right[key])] as const),
    ...RECORD_LIST_KEYS.map(
      (key) =>
        [key, mergeRecordLists<Inspection[typeof key][number]>(left[key], right[key])] as const,
    ),
  ];
  if (mergedFields.every(([key, value]) => value === left[key])) return left;
  return { ...left, ...Object.fromEntries(mergedFields) };
}

/**
 * Merges two copies of one inspection record by record. A deletion marker wins only when it is
 * later than every record of the live copy, which otherwise survives whole.
 */
export function mergeInspections(
  left: StoredInspection,
  right: StoredInspection,
): StoredInspection {
  if (left.deletedAt === null && right.deletedAt === null) return mergeLiveInspections(left, right);
  const order = compareStrings(getLatestTimestamp(left), getLatestTimestamp(right));
  if (order === 0) return right.deletedAt === null ? right : left;
  return order > 0 ? left : right;
}

/** The later value of each field wins. A tie goes to the greater JSON. */
export function mergeProfiles(left: Profile, right: Profile): Profile {
  return PROFILE_FIELDS.reduce((merged, field) => {
    const getRank = (profile: Profile) =>
      profile.fieldTimestamps[field] + JSON.stringify(profile[field]);
    if (getRank(left) >= getRank(right)) return merged;
    const timestamp = right.fieldTimestamps[field];
    return {
      ...merged,
      [field]: right[field],
      fieldTimestamps: { ...merged.fieldTimestamps, [field]: timestamp },
      updatedAt: timestamp > merged.updatedAt ? timestamp : merged.updatedAt,
    };
  }, left);
}

export function mergeSavedNotes(left: SavedNote[], right: SavedNote[]): SavedNote[] {
  return mergeRecordLists(left, right);
}
