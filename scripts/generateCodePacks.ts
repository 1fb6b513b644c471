import { writeFileSync } from 'node:fs';

import { PACK_FILES } from '../code-packs/packFiles';

for (const { path, pack } of PACK_FILES) {
  writeFileSync(path, `${JSON.stringify(pack, null, 2)}\n`);
  console.log(`Wrote ${path}`);
}
