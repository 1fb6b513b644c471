import { z } from 'zod';

import { CODE_PACK_FORMAT_VERSION, type CodePack } from './codePack';
import { compareVersions } from './codePackVersions';

const newerFormatSchema = z.object({ formatVersion: z.int().gt(CODE_PACK_FORMAT_VERSION) });

/** Takes a pack, or a pack's listing, that has not been validated. */
export function hasNewerPackFormat(pack: unknown): boolean {
  return newerFormatSchema.safeParse(pack).success;
}

/** Keeps the listings of packs that are not installed, or are installed in older versions only. */
export function listPackUpdates<Listing extends Pick<CodePack, 'id' | 'version'>>(
  listings: Listing[],
  installedPacks: CodePack[],
): Listing[] {
  return listings.filter((listing) =>
    installedPacks.every(
      ({ id, version }) => id !== listing.id || compareVersions(version, listing.version) < 0,
    ),
  );
}
