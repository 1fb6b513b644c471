import { z } from 'zod';

import { imagePathSchema } from './filePaths';
import { identifierSchema, isLiveRecord, recordFields, timestampSchema } from './record';

export const profileSchema = z.object({
  name: z.string(),
  company: z.string(),
  licenseNumber: z.string(),
  phone: z.string(),
  email: z.string(),
  logoPath: imagePathSchema.nullable(),
  signaturePath: imagePathSchema.nullable(),
  ...recordFields,
});

/** An inspector's own one-tap finding for a template item. */
export const savedNoteSchema = z.object({
  id: identifierSchema,
  templateKey: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  ...recordFields,
});

export type Profile = z.infer<typeof profileSchema>;
export type SavedNote = z.infer<typeof savedNoteSchema>;

export function listProfileImagePaths(profile: Profile | null): string[] {
  if (profile === null || !isLiveRecord(profile)) return [];
  return [profile.logoPath, profile.signaturePath].filter((path) => path !== null);
}
