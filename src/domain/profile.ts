import { z } from 'zod';

import { imagePathSchema, PROFILE_DIRECTORY } from './filePaths';
import {
  identifierSchema,
  isLiveRecord,
  recordFields,
  timestampSchema,
  UNEDITED_RECORD,
  UNEDITED_TIMESTAMP,
  updateRecord,
} from './record';

const profileImagePathSchema = imagePathSchema.startsWith(`${PROFILE_DIRECTORY}/`);

const profileFieldsSchema = z.object({
  name: z.string(),
  company: z.string(),
  licenseNumber: z.string(),
  phone: z.string(),
  email: z.string(),
  logoPath: profileImagePathSchema.nullable(),
  signaturePath: profileImagePathSchema.nullable(),
});

export const PROFILE_FIELDS = profileFieldsSchema.keyof().options;

export const profileSchema = profileFieldsSchema.extend({
  /** When each field last changed. Profiles merge field by field. */
  fieldTimestamps: z.record(z.enum(PROFILE_FIELDS), timestampSchema),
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
type ProfileFields = z.infer<typeof profileFieldsSchema>;

const BLANK_PROFILE: Profile = {
  name: '',
  company: '',
  licenseNumber: '',
  phone: '',
  email: '',
  logoPath: null,
  signaturePath: null,
  fieldTimestamps: {
    name: UNEDITED_TIMESTAMP,
    company: UNEDITED_TIMESTAMP,
    licenseNumber: UNEDITED_TIMESTAMP,
    phone: UNEDITED_TIMESTAMP,
    email: UNEDITED_TIMESTAMP,
    logoPath: UNEDITED_TIMESTAMP,
    signaturePath: UNEDITED_TIMESTAMP,
  },
  ...UNEDITED_RECORD,
};

export function editProfile(profile: Profile, changes: Partial<ProfileFields>): Profile {
  const edited = updateRecord<Profile>(profile, changes);
  if (edited === profile) return profile;
  const fieldTimestamps = { ...profile.fieldTimestamps };
  for (const field of PROFILE_FIELDS) {
    if (edited[field] !== profile[field]) fieldTimestamps[field] = edited.updatedAt;
  }
  return { ...edited, fieldTimestamps };
}

/** A field left blank stays unedited, so it takes the value from another device or a backup. */
export function createProfile(fields: Partial<ProfileFields>): Profile {
  return editProfile(BLANK_PROFILE, fields);
}

export function listProfileImagePaths(profile: Profile | null): string[] {
  if (profile === null || !isLiveRecord(profile)) return [];
  return [profile.logoPath, profile.signaturePath].filter((path) => path !== null);
}
