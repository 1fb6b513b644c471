import { serializeCanonically } from '@/domain/hash';
import { RECORD_LIST_KEYS, SINGLE_RECORD_KEYS } from '@/domain/inspection';
import { PROFILE_FIELDS } from '@/domain/profile';
import { UNEDITED_TIMESTAMP } from '@/domain/record';

const toEntries = (prefix, records) => records.map((record) => [`${prefix}/${record.id}`, record]);

function listInspectionEntries(inspection) {
  if (inspection.deletedAt !== null) return [[`${inspection.id}/marker`, inspection]];
  return [
    ...SINGLE_RECORD_KEYS.map((key) => [`${inspection.id}/${key}`, inspection[key]]),
    ...RECORD_LIST_KEYS.flatMap((key) => toEntries(`${inspection.id}/${key}`, inspection[key])),
  ];
}

const listProfileEntries = (profile) =>
  PROFILE_FIELDS.map((field) => [
    `profile/${field}`,
    { value: profile[field], updatedAt: profile.fieldTimestamps[field] },
  ]);

/** Maps a name for each record on `device` to its canonical JSON. */
export async function takeSnapshot(device): Promise<Record<string, string>> {
  const { index, profile, savedNotes } = device.stores;
  const entries = [
    ...listProfileEntries(profile.getState()),
    ...toEntries('notes', savedNotes.getState()),
  ];
  await index.saveIndex();
  for (const { id } of index.state.getState().entries) {
    entries.push(...listInspectionEntries(await device.readInspection(id)));
  }
  return Object.fromEntries(entries.map(([name, record]) => [name, serializeCanonically(record)]));
}

/**
 * Tracks which value each edit overwrote, so that it decides what may be lost without using the
 * merge rule. A head is a written value that no edit overwrote. Several heads are a conflict.
 */
export function createEditLog() {
  const writes: { name: string; value: string; previousValue?: string }[] = [];
  const deletions: { id: string; deletedAt: string; seenValues: string[] }[] = [];

  function listHeads(name) {
    const recordWrites = writes.filter((write) => write.name === name);
    return recordWrites
      .map(({ value }) => value)
      .filter((value) => !recordWrites.some(({ previousValue }) => previousValue === value));
  }

  const getOwnerId = (name) => name.split('/')[0];

  /** An edit conflicts with each deletion of its inspection that is later than the edit. */
  function conflictsWithDeletion({ name, value }) {
    const { updatedAt } = JSON.parse(value);
    return deletions.some(({ id, deletedAt }) => id === getOwnerId(name) && deletedAt > updatedAt);
  }

  return {
    logEdit(before, after) {
      for (const [name, value] of Object.entries<string>(after)) {
        if (value === before[name]) continue;
        const { id, deletedAt, updatedAt } = JSON.parse(value);
        if (name.endsWith('/marker')) {
          deletions.push({ id, deletedAt, seenValues: Object.values(before) });
        } else if (updatedAt !== UNEDITED_TIMESTAMP) {
          writes.push({ name, value, previousValue: before[name] });
        }
      }
    },

    listLostEdits: (snapshot) =>
      writes
        .filter((write) => !conflictsWithDeletion(write))
        .filter(({ name }) => !listHeads(name).includes(snapshot[name])),

    /** A deletion by a device that had seen every edit conflicts with nothing. */
    listLostDeletions: (snapshot) =>
      deletions.filter(
        ({ id, seenValues }) =>
          !(`${id}/marker` in snapshot) &&
          writes
            .filter(({ name }) => getOwnerId(name) === id)
            .every(({ name }) => listHeads(name).every((head) => seenValues.includes(head))),
      ),
  };
}
