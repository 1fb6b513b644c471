import type { CodePack } from './codePack';

/** Orders `year.number` versions numerically, so 2027.10 follows 2027.9. */
export function compareVersions(left: string, right: string): number {
  const [leftYear = 0, leftNumber = 0] = left.split('.').map(Number);
  const [rightYear = 0, rightNumber = 0] = right.split('.').map(Number);
  return leftYear - rightYear || leftNumber - rightNumber;
}

function listVersionsNewestFirst(packs: CodePack[], id: string): CodePack[] {
  return packs
    .filter((pack) => pack.id === id)
    .sort((left, right) => compareVersions(right.version, left.version));
}

/** The newest version of each pack, in the order in which the packs first appear. */
export function listLatestPacks(packs: CodePack[]): CodePack[] {
  const ids = new Set(packs.map((pack) => pack.id));
  return Array.from(ids).flatMap((id) => listVersionsNewestFirst(packs, id).slice(0, 1));
}

/** Finds `version`, or else the nearest older version, or else the nearest newer one. */
export function findNearestPack(
  packs: CodePack[],
  id: string,
  version: string,
): CodePack | undefined {
  const versions = listVersionsNewestFirst(packs, id);
  return versions.find((pack) => compareVersions(pack.version, version) <= 0) ?? versions.at(-1);
}
