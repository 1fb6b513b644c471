import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

/** Lists the stored keys that start with `prefix`, without it. */
export async function listKeySuffixes(
  keyValueStore: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
