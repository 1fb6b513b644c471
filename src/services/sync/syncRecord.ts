import { z } from 'zod';

import { codePackSchema, type CodePack } from '@/domain/codePack';
import { deletionMarkerSchema } from '@/domain/inspection';
import { importedInspectionSchema } from '@/domain/inspectionImport';
import { profileSchema, savedNoteSchema } from '@/domain/profile';

/** Increase it for any new field: an older app would drop that field and push the rest back. */
export const SYNC_FORMAT_VERSION = 1;

export const PROFILE_KEY = 'profile';
export const SAVED_NOTES_KEY = 'saved-notes';
export const INSPECTION_KEY_PREFIX = 'inspection_';

const syncRecordSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('inspection'),
    inspection: z.union([importedInspectionSchema, deletionMarkerSchema]),
  }),
  z.object({ kind: z.literal('profile'), profile: profileSchema }),
  z.object({ kind: z.literal('savedNotes'), savedNotes: z.array(savedNoteSchema) }),
  z.object({ kind: z.literal('codePack'), codePack: codePackSchema }),
]);

const envelopeSchema = z.object({ formatVersion: z.int(), record: z.unknown().optional() });

/** The unit of transfer. */
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type UnreadableReason = 'corrupt' | 'newerFormat';

export function getCodePackKey({ id, version }: Pick<CodePack, 'id' | 'version'>): string {
  return `code-pack_${id}_${version}`;
}

/** Every version of a record has the same key. */
export function getRecordKey(record: SyncRecord): string {
  switch (record.kind) {
    case 'inspection':
      return INSPECTION_KEY_PREFIX + record.inspection.id;
    case 'profile':
      return PROFILE_KEY;
    case 'savedNotes':
      return SAVED_NOTES_KEY;
    case 'codePack':
      return getCodePackKey(record.codePack);
  }
}

export function encodeSyncRecord(record: SyncRecord): string {
  return JSON.stringify({ formatVersion: SYNC_FORMAT_VERSION, record });
}

export function decodeSyncRecord(text: string, expectedKey: string): SyncRecord | UnreadableReason {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.formatVersion > SYNC_FORMAT_VERSION) return 'newerFormat';
    const record = syncRecordSchema.parse(envelope.record);
    return getRecordKey(record) === expectedKey ? record : 'corrupt';
  } catch {
    return 'corrupt';
  }
}
