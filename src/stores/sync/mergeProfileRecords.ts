import { mergeProfiles } from '@/domain/merge';
import type { Profile } from '@/domain/profile';
import type { ProfileRecord } from '@/services/sync/syncRecord';

/** The result is 1 ms later than `profile`, so that every device computes the same one. */
function fillBlankFields(profile: Profile, source: Profile): Profile {
  return {
    ...profile,
    phone: profile.phone || source.phone,
    email: profile.email || source.email,
    logoPath: profile.logoPath ?? source.logoPath,
    signaturePath: profile.signaturePath ?? source.signaturePath,
    updatedAt: new Date(Date.parse(profile.updatedAt) + 1).toISOString(),
  };
}

/**
 * The later profile wins. When the two have no common origin, as when a new device asked for a
 * profile before sync was on, a blank field is not a removal and takes the other profile's value.
 */
export function mergeProfileRecords(left: ProfileRecord, right: ProfileRecord): ProfileRecord {
  const [later, earlier] =
    mergeProfiles(left.profile, right.profile) === left.profile ? [left, right] : [right, left];
  const originIds = Array.from(new Set([...left.originIds, ...right.originIds])).sort();
  if (originIds.length === later.originIds.length) return later;
  const hasCommonOrigin = left.originIds.some((id) => right.originIds.includes(id));
  const profile = hasCommonOrigin ? later.profile : fillBlankFields(later.profile, earlier.profile);
  return { kind: 'profile', profile, originIds };
}
