import { Buffer } from 'node:buffer';

import { editItem } from '@/domain/checklistEdits';
import { createChunkedStore, MAX_CHUNK_LENGTH } from '@/services/keyValue/createChunkedStore';
import { loadAppStores } from '@/stores/loadAppStores';

import { buildInspection, seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** As on Android: values are stored as UTF-8, and an oversized one fails only when it is read. */
function createAndroidStore(values = new Map()) {
  return {
    ...createMemoryKeyValueStore(values),
    setItem: async (key, value) => void values.set(key, Buffer.from(value)),
    async getItem(key) {
      if (values.get(key)?.length > ANDROID_MAX_VALUE_BYTES) throw new Error('Row too big');
      return values.get(key)?.toString() ?? null;
    },
  };
}

const createLongText = (character) => character.repeat(3 * MAX_CHUNK_LENGTH);

let androidStore;
let store;

beforeEach(() => {
  androidStore = createAndroidStore();
  store = createChunkedStore(androidStore);
});

/** Compares outside `expect`, whose failure message would print megabytes. */
async function isStored(key, text) {
  return (await createChunkedStore(androidStore).getItem(key)) === text;
}

test('a short value is stored as it is', async () => {
  await store.setItem('key', 'short');
  expect(await androidStore.getItem('key')).toBe('short');
});

test.each([
  ['3-byte characters', createLongText('漢')],
  ['a surrogate pair across every even offset', `x${createLongText('🚽')}`],
])('a long value of %s reads back whole', async (_name, text) => {
  await store.setItem('key', text);
  expect(await isStored('key', text)).toBe(true);
});

test('chunks are not listed as keys', async () => {
  await store.setItem('key', createLongText('a'));
  expect(await store.getAllKeys()).toEqual(['key']);
});

test.each([0, 1, 2, 3])('a failure at write %i leaves the old value whole', async (writeIndex) => {
  await store.setItem('key', createLongText('a'));
  const { setItem } = androidStore;
  let writeCount = 0;
  androidStore.setItem = (key, value) =>
    writeCount++ === writeIndex ? Promise.reject(new Error('full')) : setItem(key, value);
  await expect(store.setItem('key', createLongText('b'))).rejects.toThrow('full');
  expect(await isStored('key', createLongText('a'))).toBe(true);
});

test('a long value that replaces another leaves only its own chunks', async () => {
  await store.setItem('key', createLongText('a'));
  const keyCount = androidStore.values.size;
  await store.setItem('key', createLongText('b'));
  expect([await isStored('key', createLongText('b')), androidStore.values.size]).toEqual([
    true,
    keyCount,
  ]);
});

test.each([
  ['a short value', (nextStore) => nextStore.setItem('key', 'short'), ['key']],
  ['a removal', (nextStore) => nextStore.removeItem('key'), []],
])('%s after a restart leaves no chunk', async (_name, write, expectedKeys) => {
  await store.setItem('key', createLongText('a'));
  await write(createChunkedStore(androidStore));
  expect(await androidStore.getAllKeys()).toEqual(expectedKeys);
});

test('an inspection of more than 2 MB opens', async () => {
  const blank = buildInspection();
  const note = '漢'.repeat(30_000);
  const inspection = blank.items.reduce((edited, { id }) => editItem(edited, id, { note }), blank);
  const services = { ...createTestServices(), keyValueStore: store };
  await seedRecords(services, { inspections: [inspection] });
  const { inspections } = await loadAppStores(services);
  expect((await inspections.readInspection(blank.id)).items).toHaveLength(blank.items.length);
});

test('the app launches with the sync cursor of 20,000 inspections on three devices', async () => {
  const services = { ...createTestServices(), keyValueStore: store };
  const { storage, keys } = await seedRecords(services);
  const versionIds = Array(3).fill('0123456789ab.0123456789ab');
  const cursor = Array.from({ length: 20_000 }, () => [
    `inspection_${services.createId()}`,
    versionIds,
  ]);
  const progress = { cursor, syncedRevisions: [], imageQueue: [], unusedImages: [] };
  await storage.writeValue(keys.syncProgress, progress);
  expect((await loadAppStores(services)).profile.getState()).not.toBeNull();
});
