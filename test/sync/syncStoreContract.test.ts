import { createDeletionMarker, editRecord } from '@/domain/inspectionEdits';
import { createRecord, createTimestamp } from '@/domain/record';
import { getRecordKey } from '@/services/sync/syncRecord';

import { buildInspection, buildProfile, texasPack } from '../support/builders';
import { createMemoryFileStore } from '../support/memoryFileStore';
import {
  createCloudAccount,
  createSimulatedCloudSync,
  createTestNetwork,
} from '../support/simulatedCloud';
import { createMemoryAccount, createMemorySyncStore } from './support/memorySyncStore';

const DIRECTORY = 'inspections/first';
const IMAGE_PATH = `${DIRECTORY}/photo.jpg`;

const toRecord = (inspection = buildInspection()) => ({ kind: 'inspection', inspection });
const editNotes = ({ inspection }, text) => toRecord(editRecord(inspection, 'siteNotes', { text }));

async function pullAll(store, since = new Map()) {
  let page = await store.pullRecords(since);
  const records = Array.from(page.recordsByKey.values()).flat();
  while (page.pullNextPage) {
    page = await page.pullNextPage();
    records.push(...Array.from(page.recordsByKey.values()).flat());
  }
  return { records, cursor: page.cursor };
}

describe.each([
  { name: 'in-memory fake', createAccount: createMemoryAccount, openStore: createMemorySyncStore },
  {
    name: 'real store over a simulated cloud file API',
    createAccount: createCloudAccount,
    openStore: ({ deviceId, ...dependencies }) =>
      createSimulatedCloudSync(dependencies).openStore(deviceId, new AbortController().signal),
  },
])('SyncStore: $name', ({ createAccount, openStore }) => {
  let phone;
  let tablet;

  beforeEach(async () => {
    const account = createAccount();
    async function connectDevice(deviceId) {
      const device = { files: createMemoryFileStore(), network: createTestNetwork() };
      return { ...device, ...(await openStore({ account, deviceId, ...device })) };
    }
    phone = await connectDevice('phone');
    tablet = await connectDevice('tablet');
    await phone.files.writeText(IMAGE_PATH, 'image bytes');
  });

  test('is ready while online', async () => {
    expect(await phone.getStatus()).toBe('ready');
  });

  test('reports that it is offline', async () => {
    phone.network.setOnline(false);
    expect(await phone.getStatus()).toBe('offline');
  });

  test('rejects a push while offline and stores nothing', async () => {
    phone.network.setOnline(false);
    await expect(phone.pushRecord(toRecord())).rejects.toThrow();
    expect((await pullAll(tablet)).records).toEqual([]);
  });

  test.each([
    ['an inspection', toRecord(buildInspection({ clientName: 'Peña "🚽"\n' }))],
    ['a deletion marker', toRecord(createDeletionMarker(buildInspection()))],
    ['a profile', { kind: 'profile', profile: buildProfile() }],
    ['a code pack', { kind: 'codePack', codePack: texasPack }],
    [
      'saved notes',
      {
        kind: 'savedNotes',
        savedNotes: [
          createRecord({ id: 'a', templateKey: 'b', text: 'c', createdAt: createTimestamp() }),
        ],
      },
    ],
  ])('delivers %s unchanged', async (_name, record) => {
    await phone.pushRecord(record);
    expect((await pullAll(tablet)).records).toEqual([record]);
  });

  test('delivers nothing that the cursor covers', async () => {
    await phone.pushRecord(toRecord());
    const { cursor } = await pullAll(tablet);
    expect((await pullAll(tablet, cursor)).records).toEqual([]);
  });

  test('delivers an earlier edit that was pushed after the cursor', async () => {
    const earlierRecord = toRecord();
    await phone.pushRecord(editNotes(toRecord(), 'later'));
    const { cursor } = await pullAll(tablet);
    await phone.pushRecord(earlierRecord);
    expect((await pullAll(tablet, cursor)).records).toEqual([earlierRecord]);
  });

  test('does not deliver a push back to the device that made it', async () => {
    const record = toRecord();
    const cursor = new Map([[getRecordKey(record), await phone.pushRecord(record)]]);
    expect((await pullAll(phone, cursor)).records).toEqual([]);
  });

  test("replaces the device's own received version", async () => {
    const record = toRecord();
    const editedRecord = editNotes(record, 'edited');
    await phone.pushRecord(record);
    await phone.pushRecord(editedRecord, (await pullAll(phone)).cursor);
    expect((await pullAll(tablet)).records).toEqual([editedRecord]);
  });

  test('keeps an own version that the device has not received', async () => {
    const record = toRecord();
    await phone.pushRecord(record);
    await phone.pushRecord(editNotes(record, 'edited'), new Map());
    expect((await pullAll(tablet)).records).toHaveLength(2);
  });

  test("keeps another device's version", async () => {
    const record = toRecord();
    await phone.pushRecord(record);
    await tablet.pushRecord(editNotes(record, 'edited'), (await pullAll(tablet)).cursor);
    expect((await pullAll(phone)).records).toContainEqual(record);
  });

  test('drops a key from the cursor when the store has no version of it', async () => {
    const { cursor } = await pullAll(phone, new Map([['profile', ['phone.1']]]));
    expect(cursor.size).toBe(0);
  });

  test('delivers each of many records once', async () => {
    const ids = Array.from({ length: 60 }, (_, index) => `id-${index}`);
    for (const id of ids) await phone.pushRecord(toRecord(buildInspection({ id })));
    const { records } = await pullAll(tablet);
    expect(records.map(({ inspection }) => inspection.id).sort()).toEqual(ids.sort());
  });

  test('transfers an image as a file', async () => {
    await phone.pushImages(DIRECTORY, [IMAGE_PATH]);
    const [image] = await tablet.listImages(DIRECTORY);
    expect(await tablet.pullImage(image)).toBe(true);
    expect(await tablet.files.readText(IMAGE_PATH)).toBe('image bytes');
  });

  test("lists no other directory's images", async () => {
    await phone.pushImages(DIRECTORY, [IMAGE_PATH]);
    expect(await tablet.listImages('inspections/second')).toEqual([]);
  });

  test('reports a deleted image as unavailable', async () => {
    await phone.pushImages(DIRECTORY, [IMAGE_PATH]);
    await phone.deleteImage(IMAGE_PATH);
    expect(await tablet.pullImage({ path: IMAGE_PATH, deviceId: 'phone' })).toBe(false);
  });

  test("does not delete another device's image", async () => {
    await phone.pushImages(DIRECTORY, [IMAGE_PATH]);
    await tablet.deleteImage(IMAGE_PATH);
    expect(await tablet.listImages(DIRECTORY)).toEqual([{ path: IMAGE_PATH, deviceId: 'phone' }]);
  });
});
