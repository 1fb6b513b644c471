import { z } from 'zod';

import { codePackIdSchema, codePackSchema } from './codePack';
import { hasNewerPackFormat } from './codePackUpdates';
import { importedInspectionSchema } from './inspectionImport';
import { profileSchema, savedNoteSchema } from './profile';
import { hasUniqueIds, isLiveRecord, timestampSchema } from './record';

export const BACKUP_FORMAT = 'tankside-backup';
export const BACKUP_FORMAT_VERSION = 1;

export type BackupErrorReason = 'invalid' | 'newerFormat' | 'tooLarge' | 'noSpace';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Holds no deletion markers, so that restoring a backup never deletes an inspection. */
const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  profile: profileSchema,
  savedNotes: z.array(savedNoteSchema),
  defaultCodePackId: codePackIdSchema,
  codePacks: z.array(codePackSchema),
  inspections: z.array(importedInspectionSchema).refine(hasUniqueIds, 'ids must be unique'),
});

/** The fields that every later version of the format keeps. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int(),
  codePacks: z.array(z.unknown()).catch([]),
});

export type Backup = z.infer<typeof backupSchema>;

export interface BackupImage {
  kind: 'photo' | 'signature' | 'logo';
  path: string;
}

function hasNewerFormat(json: unknown): boolean {
  const header = headerSchema.safeParse(json).data;
  if (!header) return false;
  return header.formatVersion > BACKUP_FORMAT_VERSION || header.codePacks.some(hasNewerPackFormat);
}

/** Throws `BackupError` unless all of `text` is valid. */
export function parseBackup(text: string): Backup {
  let json: unknown;
  try {
    // Windows editors add a byte order mark.
    json = JSON.parse(text.replace(/^\uFEFF/, ''));
    return backupSchema.parse(json);
  } catch (cause) {
    const reason = hasNewerFormat(json) ? 'newerFormat' : 'invalid';
    throw new BackupError(reason, `The text is not a version ${BACKUP_FORMAT_VERSION} backup`, {
      cause,
    });
  }
}

/** Lists each image file that the backup's records refer to, once. */
export function listBackupImages({ profile, inspections }: Backup): BackupImage[] {
  const imagesByPath = new Map<string, BackupImage>();
  function addImage(kind: BackupImage['kind'], path: string | null): void {
    if (path !== null) imagesByPath.set(path, { kind, path });
  }
  addImage('logo', profile.logoPath);
  addImage('signature', profile.signaturePath);
  for (const { photos, signatures } of inspections) {
    for (const photo of photos.filter(isLiveRecord)) addImage('photo', photo.filePath);
    for (const { filePath } of signatures.filter(isLiveRecord)) addImage('signature', filePath);
  }
  return Array.from(imagesByPath.values());
}
