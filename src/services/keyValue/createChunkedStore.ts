import type { KeyValueStore } from './keyValueStore';

/** In UTF-16 code units, each of which takes at most 3 bytes in UTF-8. */
export const MAX_CHUNK_LENGTH = 500_000;

/** Followed by `<key>/<slot>/<index>`. */
const CHUNK_KEY_PREFIX = 'chunk/';
/** Followed by the JSON array of the keys of the value's chunks. */
const MANIFEST_PREFIX = 'chunks:';
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

/** Never cuts a surrogate pair, whose halves would not survive the conversion to UTF-8. */
function splitText(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];
  const endsInsidePair = HIGH_SURROGATE_PATTERN.test(text.charAt(MAX_CHUNK_LENGTH - 1));
  const length = endsInsidePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

const isChunkKey = (key: string) => key.startsWith(CHUNK_KEY_PREFIX);

/**
 * Android stores a value of more than about 2 MB and then fails to read it, so a long value goes
 * into chunks and its key holds a manifest. The caller must not overlap two writes of one key.
 */
export function createChunkedStore(store: KeyValueStore): KeyValueStore {
  let cachedChunkKeys: Set<string> | undefined;

  async function loadChunkKeys(): Promise<Set<string>> {
    if (cachedChunkKeys) return cachedChunkKeys;
    const keys = await store.getAllKeys();
    return (cachedChunkKeys ??= new Set(keys.filter(isChunkKey)));
  }

  async function removeChunks(keys: readonly string[], keptKeys: string[] = []): Promise<void> {
    const chunkKeys = await loadChunkKeys();
    const unusedKeys = Array.from(chunkKeys).filter(
      (chunkKey) =>
        !keptKeys.includes(chunkKey) &&
        keys.some((key) => chunkKey.startsWith(`${CHUNK_KEY_PREFIX}${key}/`)),
    );
    if (unusedKeys.length === 0) return;
    await store.multiRemove(unusedKeys);
    for (const chunkKey of unusedKeys) chunkKeys.delete(chunkKey);
  }

  /** Writes to the slot that the stored manifest does not name, so that the old value stays whole. */
  async function writeChunks(key: string, value: string): Promise<string[]> {
    const chunkKeys = await loadChunkKeys();
    const getSlotPrefix = (slot: string) => `${CHUNK_KEY_PREFIX}${key}/${slot}/`;
    const isSlotAInUse = (await store.getItem(key))?.includes(getSlotPrefix('a'));
    const writtenKeys: string[] = [];
    for (const [index, chunk] of splitText(value).entries()) {
      const chunkKey = getSlotPrefix(isSlotAInUse ? 'b' : 'a') + index;
      chunkKeys.add(chunkKey);
      await store.setItem(chunkKey, chunk);
      writtenKeys.push(chunkKey);
    }
    return writtenKeys;
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    await store.multiRemove(keys);
    await removeChunks(keys);
  }

  return {
    multiRemove,
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => (await store.getAllKeys()).filter((key) => !isChunkKey(key)),

    async getItem(key) {
      const text = await store.getItem(key);
      if (!text?.startsWith(MANIFEST_PREFIX)) return text;
      const chunkKeys: string[] = JSON.parse(text.slice(MANIFEST_PREFIX.length));
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => store.getItem(chunkKey)));
      if (chunks.includes(null)) throw new Error(`A chunk of the value at "${key}" is missing`);
      return chunks.join('');
    },

    async setItem(key, value) {
      const isLong = value.length > MAX_CHUNK_LENGTH;
      const chunkKeys = isLong ? await writeChunks(key, value) : [];
      await store.setItem(key, isLong ? MANIFEST_PREFIX + JSON.stringify(chunkKeys) : value);
      await removeChunks([key], chunkKeys);
    },
  };
}
