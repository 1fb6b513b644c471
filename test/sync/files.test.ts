import { editRecord } from '@/domain/inspectionEdits';
import { deletePhoto, editPhoto } from '@/domain/photoEdits';
import { UNUSED_IMAGE_RETENTION_DAYS } from '@/stores/sync/imageTransfer';

import { attachPhoto, buildInspection, genericPack } from '../support/builders';
import { installFakeClock, shiftClock } from '../support/fakeClock';
import {
  createSyncDevice,
  createSyncedPair,
  listCloudPaths,
  syncInTurn,
} from './support/testDevice';

const PAST_RETENTION_MS = (UNUSED_IMAGE_RETENTION_DAYS + 1) * 86_400_000;
const IMAGE_PATTERN = /\.jpg$/;

installFakeClock();

const editNotes = (inspection) => editRecord(inspection, 'siteNotes', { text: 'Edited' });

async function createPairWithPhoto() {
  const pair = await createSyncedPair(attachPhoto(buildInspection()));
  return { ...pair, photo: pair.inspection.photos[0] };
}

/** The tablet gets the photo's record, and not its file. */
async function createPairWithDelayedPhoto() {
  const pair = await createSyncedPair();
  await pair.phone.editInspection(pair.id, attachPhoto);
  pair.tablet.connection.isDownloaded = (path) => !IMAGE_PATTERN.test(path);
  await syncInTurn(pair.phone, pair.tablet);
  pair.tablet.connection.isDownloaded = () => true;
  return { ...pair, photo: (await pair.tablet.readInspection(pair.id)).photos[0] };
}

const hasFile = (device, { filePath }) =>
  device.files.contents.get(filePath)?.toString() === filePath;

describe('photos', () => {
  test('travel as files', async () => {
    const { tablet, photo } = await createPairWithPhoto();
    expect(hasFile(tablet, photo)).toBe(true);
  });

  test('are uploaded once, whichever device edits the inspection', async () => {
    const { tablet, id } = await createPairWithPhoto();
    await tablet.editInspection(id, editNotes);
    await tablet.syncNow();
    expect(tablet.takeRequests(/upload/)).toEqual([]);
  });

  test('are reported while their file has not arrived', async () => {
    const { tablet } = await createPairWithDelayedPhoto();
    expect(tablet.getState()).toMatchObject({ missingImageCount: 1, isDownloading: true });
  });

  test('arrive in a later run, also after a restart', async () => {
    const { tablet, photo } = await createPairWithDelayedPhoto();
    await tablet.launch();
    await tablet.syncNow();
    expect(hasFile(tablet, photo)).toBe(true);
  });

  test('are uploaded again when an interruption left an empty file', async () => {
    const { phone, tablet, id } = await createSyncedPair();
    await phone.editInspection(id, attachPhoto);
    phone.connection.onRequest = (operation) =>
      operation === 'uploadContent' && Promise.reject(new Error('Connection lost'));
    await phone.syncNow();
    phone.connection.onRequest = () => {};
    await syncInTurn(phone, tablet);
    expect(hasFile(tablet, (await tablet.readInspection(id)).photos[0])).toBe(true);
  });

  test('are not left on a device that deleted the inspection during their download', async () => {
    const { tablet, id } = await createPairWithDelayedPhoto();
    tablet.connection.onRequest = async (operation) => {
      if (operation === 'downloadFile') await tablet.deleteInspection(id);
    };
    await tablet.syncNow();
    expect(await tablet.files.listFiles('inspections')).toEqual([]);
  });
});

describe('a deletion', () => {
  test('removes the inspection and its files from the other device', async () => {
    const { phone, tablet, id } = await createPairWithPhoto();
    await tablet.deleteInspection(id);
    await syncInTurn(tablet, phone);
    expect(phone.stores.index.state.getState().summaries).toEqual([]);
    expect(await phone.files.listFiles('inspections')).toEqual([]);
  });

  test("leaves none of the client's details in the cloud", async () => {
    const { account, phone, tablet, id, inspection } = await createPairWithPhoto();
    await tablet.deleteInspection(id);
    await syncInTurn(tablet, phone);
    expect(Array.from(account.contents.values()).join()).not.toContain(inspection.details.address);
  });

  test.each([
    ['an inspection', (device, id) => device.deleteInspection(id)],
    ['a photo', (device, id, photo) => device.editInspection(id, (i) => deletePhoto(i, photo.id))],
  ])('of %s removes the image from the cloud after the retention period', async (_name, remove) => {
    const { account, phone, tablet, id, photo } = await createPairWithPhoto();
    await remove(tablet, id, photo);
    await syncInTurn(tablet, phone);
    shiftClock(PAST_RETENTION_MS);
    await phone.syncNow();
    expect(listCloudPaths(account, IMAGE_PATTERN)).toEqual([]);
  });
});

test('an image deleted while the clock was years ahead leaves the cloud', async () => {
  const { account, phone, id } = await createPairWithPhoto();
  shiftClock(1000 * PAST_RETENTION_MS);
  await phone.deleteInspection(id);
  await phone.syncNow();
  shiftClock(-999 * PAST_RETENTION_MS);
  await phone.syncNow();
  expect(listCloudPaths(account, IMAGE_PATTERN)).toEqual([]);
});

describe('an edit that is later than a deletion', () => {
  test('brings back a photo that only the cloud still holds', async () => {
    const { phone, tablet, id, photo } = await createPairWithDelayedPhoto();
    await phone.deleteInspection(id);
    await phone.syncNow();
    shiftClock(1000);
    await tablet.editInspection(id, editNotes);
    await syncInTurn(tablet, phone);
    expect([hasFile(phone, photo), hasFile(tablet, photo)]).toEqual([true, true]);
  });

  test('brings back a photo that the cloud has already dropped', async () => {
    const { phone, tablet, id, photo } = await createPairWithPhoto();
    await phone.deleteInspection(id);
    await phone.syncNow();
    shiftClock(PAST_RETENTION_MS);
    await phone.syncNow();
    await tablet.editInspection(id, editNotes);
    await syncInTurn(tablet, phone);
    expect(hasFile(phone, photo)).toBe(true);
  });

  test('keeps the image in the cloud past the retention period', async () => {
    const { account, phone, tablet, id, photo } = await createPairWithPhoto();
    await phone.editInspection(id, (current) => deletePhoto(current, photo.id));
    await phone.syncNow();
    shiftClock(PAST_RETENTION_MS);
    await tablet.editInspection(id, (current) => editPhoto(current, photo.id, { caption: 'Lid' }));
    await syncInTurn(tablet, phone);
    expect(listCloudPaths(account, IMAGE_PATTERN)).toHaveLength(1);
  });
});

describe('code packs', () => {
  const downloadedPack = { ...genericPack, id: 'vermont', name: 'Vermont' };

  test('a downloaded pack travels with an inspection that uses it', async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.stores.codePacks.installPack(downloadedPack);
    await phone.addInspection(buildInspection({ pack: downloadedPack }));
    await syncInTurn(phone, tablet);
    expect(tablet.stores.codePacks.findPack('vermont', '2027.1')).toEqual(downloadedPack);
  });

  test('a bundled pack and an unused one are not uploaded', async () => {
    const { account } = await createSyncedPair();
    const device = await createSyncDevice(account);
    await device.stores.codePacks.installPack(downloadedPack);
    await device.enableSync();
    expect(listCloudPaths(account, /code-pack/)).toEqual([]);
  });
});
