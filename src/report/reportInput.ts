import type { CodePack } from '@/domain/codePack';
import type { Inspection } from '@/domain/inspection';
import type { Profile } from '@/domain/profile';

export interface ReportInput {
  inspection: Inspection;
  profile: Profile;
  /** Supplies the notice and the reference values. The printed name and version are the record's. */
  pack: CodePack | undefined;
}

/** Data URIs by file path. A path without an entry prints as a placeholder. */
export type ReportImages = ReadonlyMap<string, string>;
