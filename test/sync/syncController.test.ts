import { Buffer } from 'node:buffer';

import { editRecord } from '@/domain/inspectionEdits';
import { ACTIVE_RECORD_SET_KEY } from '@/stores/persistence/recordKeys';

import { attachPhoto, buildInspection } from '../support/builders';
import { createCloudAccount } from '../support/simulatedCloud';
import {
  createSyncDevice,
  createSyncedPair,
  listCloudPaths,
  syncInTurn,
} from './support/testDevice';

const TRANSFER_PATTERN = /readText|writeText|uploadFile|downloadFile/;

const editNotes = (inspection) => editRecord(inspection, 'siteNotes', { text: 'Edited' });
const readNotes = async (device, id) => (await device.readInspection(id)).siteNotes.text;

async function createPairWithPendingEdit() {
  const pair = await createSyncedPair();
  await pair.phone.editInspection(pair.id, editNotes);
  pair.phone.takeRequests();
  return pair;
}

describe('while off', () => {
  test('is the default, and does not load the cloud modules', async () => {
    const device = await createSyncDevice(createCloudAccount());
    await device.addInspection(buildInspection());
    await device.syncNow();
    expect([device.getState().isEnabled, device.connection.loadCount]).toEqual([false, 0]);
  });

  test('sends no further request of a run that was in progress', async () => {
    const { phone } = await createPairWithPendingEdit();
    phone.connection.onRequest = () => phone.stores.sync.disableSync();
    await phone.syncNow();
    expect(phone.takeRequests()).toHaveLength(1);
  });

  test('keeps the edits for when it is turned on again', async () => {
    const { phone, tablet, id } = await createPairWithPendingEdit();
    phone.stores.sync.disableSync();
    await phone.enableSync();
    await tablet.syncNow();
    expect(await readNotes(tablet, id)).toBe('Edited');
  });
});

describe('the queue', () => {
  test('survives a restart', async () => {
    const { phone } = await createPairWithPendingEdit();
    await phone.launch();
    expect(phone.getState().pendingCount).toBe(1);
  });

  test.each([
    ['offline', ({ phone }) => phone.network.setOnline(false)],
    ['signedOut', ({ phone }) => (phone.connection.isSignedIn = false)],
    ['cloudFull', ({ account }) => (account.isFull = true)],
    ['deviceFull', ({ phone }) => phone.failWrites()],
    [
      'unreachable',
      ({ phone }) => (phone.connection.onRequest = () => Promise.reject(new Error())),
    ],
  ])('keeps the change and names the failure %s', async (failure, causeFailure) => {
    const pair = await createPairWithPendingEdit();
    await pair.phone.editInspection(pair.id, attachPhoto);
    causeFailure(pair);
    await pair.phone.syncNow();
    expect(pair.phone.getState()).toMatchObject({ failure, pendingCount: 1 });
  });

  test('names a connection lost during the run as offline', async () => {
    const { phone } = await createPairWithPendingEdit();
    phone.connection.onResponse = () => phone.network.setOnline(false);
    await phone.syncNow();
    expect(phone.getState().failure).toBe('offline');
  });

  test('fills again when the cloud has been emptied', async () => {
    const { account, phone } = await createSyncedPair(attachPhoto(buildInspection()));
    account.contents.clear();
    await phone.syncNow();
    expect(listCloudPaths(account, /\.(json|jpg)$/)).toHaveLength(2);
  });

  test('does not hold back downloads while the account is full', async () => {
    const { account, phone, tablet, id } = await createPairWithPendingEdit();
    await tablet.editInspection(id, attachPhoto);
    await tablet.syncNow();
    account.isFull = true;
    await phone.syncNow();
    expect(await phone.files.listFiles('inspections')).toHaveLength(1);
  });
});

test('a pulled edit that could not be stored is pulled again', async () => {
  const { phone, tablet, id } = await createPairWithPendingEdit();
  await phone.syncNow();
  const { setItem } = tablet.keyValueStore;
  tablet.keyValueStore.setItem = (key, value) =>
    key.includes(id) ? Promise.reject(new Error('No space')) : setItem(key, value);
  await tablet.syncNow();
  await tablet.launch();
  await tablet.syncNow();
  expect(await readNotes(tablet, id)).toBe('Edited');
});

test('an edit to an inspection that is unreadable here is pulled once it is readable', async () => {
  const { phone, tablet, id } = await createPairWithPendingEdit();
  const key = tablet.stores.keys.inspectionPrefix + id;
  const storedValue = tablet.values.get(key);
  tablet.values.set(key, 'not JSON');
  await syncInTurn(phone, tablet);
  tablet.values.set(key, storedValue);
  await tablet.syncNow();
  expect(await readNotes(tablet, id)).toBe('Edited');
});

describe.each([
  ['truncated', '{"formatVersion":1,"rec', { corruptFileCount: 1 }],
  ['wrong-schema', '{"formatVersion":1,"record":{"kind":"inspection"}}', { corruptFileCount: 1 }],
  [
    'misnamed',
    JSON.stringify({
      formatVersion: 1,
      record: { kind: 'inspection', inspection: buildInspection() },
    }),
    { corruptFileCount: 1 },
  ],
  ['newer-format', '{"formatVersion":2}', { newerFormatFileCount: 1 }],
])('a %s cloud file', (_name, text, expectedCounts) => {
  test('is reported and blocks nothing else', async () => {
    const { account, phone, tablet, id } = await createPairWithPendingEdit();
    account.contents.set('inspection_0.other.1.json', Buffer.from(text));
    await syncInTurn(phone, tablet);
    expect(tablet.getState()).toMatchObject({ ...expectedCounts, failure: null });
    expect(await readNotes(tablet, id)).toBe('Edited');
  });
});

test.each([
  ['leaves the documents directory', '../outside.jpg'],
  ['names another inspection’s file', 'inspections/other/photo.jpg'],
])('a record whose image path %s is skipped', async (_name, filePath) => {
  const { account, tablet } = await createSyncedPair();
  const inspection = attachPhoto(buildInspection());
  inspection.photos[0].filePath = filePath;
  const text = JSON.stringify({ formatVersion: 1, record: { kind: 'inspection', inspection } });
  account.contents.set(`inspection_${inspection.id}.other.1.json`, Buffer.from(text));
  await tablet.syncNow();
  expect(await tablet.readInspection(inspection.id)).toBeNull();
});

describe('runPaused', () => {
  test('sends no request during the task', async () => {
    const { phone } = await createPairWithPendingEdit();
    const requests = await phone.stores.sync.runPaused(async () => {
      await phone.syncNow();
      return phone.takeRequests();
    });
    expect(requests).toEqual([]);
  });

  test('starts the task only after a run in progress has stopped', async () => {
    const { phone } = await createPairWithPendingEdit();
    const wasSyncing = new Promise((resolve) => {
      const pauseSync = () => phone.stores.sync.runPaused(async () => phone.getState().isSyncing);
      phone.connection.onRequest = jest.fn().mockImplementationOnce(() => resolve(pauseSync()));
    });
    await phone.syncNow();
    expect(await wasSyncing).toBe(false);
  });

  test('resumes after a task that fails', async () => {
    const { phone } = await createPairWithPendingEdit();
    await expect(phone.stores.sync.runPaused(() => Promise.reject(new Error()))).rejects.toThrow();
    await phone.syncNow();
    expect(phone.getState().pendingCount).toBe(0);
  });

  test('never resumes after a task that switches the record set', async () => {
    const { phone } = await createPairWithPendingEdit();
    const { sync, storage } = phone.stores;
    await sync.runPaused(() => storage.writeValue(ACTIVE_RECORD_SET_KEY, 'restored'));
    await phone.syncNow();
    expect(phone.takeRequests()).toEqual([]);
  });
});

test('one edit at 2,000 inspections transfers that inspection once, with no echo', async () => {
  const { phone, tablet, id, inspection } = await createSyncedPair();
  for (let index = 1; index < 2000; index += 1) {
    const copy = { ...inspection, id: `${index % 10}-${index}`, items: [] };
    await phone.stores.inspections.replaceInspection(copy.id, () => copy);
  }
  await syncInTurn(phone, tablet);
  expect(tablet.stores.index.state.getState().summaries).toHaveLength(2000);
  phone.takeRequests();
  tablet.takeRequests();

  await phone.editInspection(id, editNotes);
  await syncInTurn(phone, tablet, phone, tablet);
  expect(phone.takeRequests(TRANSFER_PATTERN)).toEqual([expect.stringContaining(id)]);
  expect(tablet.takeRequests(TRANSFER_PATTERN)).toEqual([expect.stringContaining(id)]);
});
