import { z } from 'zod';

export const timestampSchema = z.iso.datetime({ precision: 3 });
export const calendarDateSchema = z.iso.date();

/** Identifiers become storage keys and file names, so the alphabet excludes path separators. */
export const identifierSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** Marks a record that nobody has edited, so that any edit on any device takes precedence. */
export const UNEDITED_TIMESTAMP = new Date(0).toISOString();

export const recordFields = {
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

/** The unit of conflict resolution: the later `updatedAt` replaces the whole record. */
export interface SyncedRecord {
  updatedAt: string;
  deletedAt: string | null;
}

export const UNEDITED_RECORD: SyncedRecord = { updatedAt: UNEDITED_TIMESTAMP, deletedAt: null };

/** Returns the current time, or 1 ms after `previousTimestamp` when the clock is behind it. */
export function createTimestamp(previousTimestamp: string = UNEDITED_TIMESTAMP): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function createRecord<Fields>(fields: Fields): Fields & SyncedRecord {
  return { ...fields, updatedAt: createTimestamp(), deletedAt: null };
}

/** Returns `record` itself when `changes` holds nothing new, so a no-op never wins a conflict. */
export function updateRecord<T extends SyncedRecord>(record: T, changes: NoInfer<Partial<T>>): T {
  const updatedRecord = { ...record, ...changes };
  if (JSON.stringify(updatedRecord) === JSON.stringify(record)) return record;
  return { ...updatedRecord, updatedAt: createTimestamp(record.updatedAt) };
}

export function updateRecordById<T extends SyncedRecord & { id: string }>(
  records: T[],
  id: string,
  changes: NoInfer<Partial<T>>,
): T[] {
  return records.map((record) => (record.id === id ? updateRecord(record, changes) : record));
}

export function markDeleted<T extends SyncedRecord>(record: T): T {
  const timestamp = createTimestamp(record.updatedAt);
  return { ...record, updatedAt: timestamp, deletedAt: timestamp };
}

export function markDeletedById<T extends SyncedRecord & { id: string }>(
  records: T[],
  id: string,
): T[] {
  return records.map((record) => (record.id === id ? markDeleted(record) : record));
}

export function isLiveRecord(record: SyncedRecord): boolean {
  return record.deletedAt === null;
}

export function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

/** Orders by code unit. Unlike `localeCompare`, every device gets the same result. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
