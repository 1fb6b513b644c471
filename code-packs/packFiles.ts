import { codePackSchema, type CodePack } from '@/domain/codePack';

import { GENERIC_PACK } from './jurisdictions/generic';
import { MASSACHUSETTS_PACK } from './jurisdictions/massachusetts';
import { TEXAS_PACK } from './jurisdictions/texas';

const BUNDLED_DIRECTORY = 'assets/code-packs';
const REGISTRY_DIRECTORY = 'code-packs/registry';

function createPackFile(directory: string, pack: CodePack) {
  return {
    path: `${directory}/${pack.id}-${pack.version}.json`,
    pack: codePackSchema.parse(pack),
  };
}

/** Each authored pack, validated, with its JSON file's path from the repository root. */
export const PACK_FILES = [
  createPackFile(BUNDLED_DIRECTORY, GENERIC_PACK),
  createPackFile(BUNDLED_DIRECTORY, TEXAS_PACK),
  createPackFile(REGISTRY_DIRECTORY, MASSACHUSETTS_PACK),
];
