import { createStore, type StoreApi } from 'zustand/vanilla';

import { codePackSchema, type CodePack } from '@/domain/codePack';

import genericPack from '../../assets/code-packs/generic-2027.1.json';
import texasPack from '../../assets/code-packs/texas-2027.1.json';
import type { Storage } from './persistence/storage';

/** Followed by `<id>/<version>`. Packs are outside the record set, so a restore keeps them. */
export const CODE_PACK_KEY_PREFIX = 'code-pack/';
export const DEFAULT_CODE_PACK_ID = genericPack.id;

/** A test validates these files, so that launch does not have to. */
const BUNDLED_PACKS = [genericPack, texasPack] as CodePack[];

export interface CodePackStore {
  /** Every version on the device, bundled ones first. */
  packs: StoreApi<CodePack[]>;
  findPack(id: string, version: string): CodePack | undefined;
  /** Stores a version that is not on the device yet. Rejects when the write fails. */
  installPack(pack: CodePack): Promise<void>;
}

export function isBundledPack({ id, version }: Pick<CodePack, 'id' | 'version'>): boolean {
  return BUNDLED_PACKS.some((pack) => pack.id === id && pack.version === version);
}

export async function loadCodePackStore(
  storage: Storage,
  storedNames: string[],
): Promise<CodePackStore> {
  const results = await Promise.all(
    storedNames.map((name) => storage.readValue(CODE_PACK_KEY_PREFIX + name, codePackSchema)),
  );
  const packs = createStore<CodePack[]>(() => [
    ...BUNDLED_PACKS,
    ...results.flatMap((result) => (result.status === 'valid' ? [result.value] : [])),
  ]);

  function findPack(id: string, version: string): CodePack | undefined {
    return packs.getState().find((pack) => pack.id === id && pack.version === version);
  }

  return {
    packs,
    findPack,
    async installPack(pack) {
      if (findPack(pack.id, pack.version)) return;
      await storage.writeValue(`${CODE_PACK_KEY_PREFIX}${pack.id}/${pack.version}`, pack);
      packs.setState([...packs.getState(), pack], true);
    },
  };
}
