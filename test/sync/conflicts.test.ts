import { millisecondsInHour } from 'date-fns/constants';

import { listApplicableItems } from '@/domain/checklist';
import { applyTemplate } from '@/domain/checklistEdits';
import { editRecord } from '@/domain/inspectionEdits';
import { editProfile } from '@/domain/profile';

import {
  answerItem,
  buildInspection,
  buildProfile,
  findItem,
  genericPack,
} from '../support/builders';
import { installFakeClock, shiftClock } from '../support/fakeClock';
import { createCloudAccount } from '../support/simulatedCloud';
import { createSyncDevice, createSyncedPair, syncInTurn } from './support/testDevice';

installFakeClock();

const setNotes = (text) => (inspection) => editRecord(inspection, 'siteNotes', { text });

test('answering an item on the tablet keeps the site notes typed on the phone', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  await phone.editInspection(id, setNotes('Dog in the yard'));
  shiftClock(1000);
  await tablet.editInspection(id, (current) => answerItem(current, { status: 'fail' }));
  await syncInTurn(tablet, phone, tablet);
  const merged = await tablet.readInspection(id);
  expect([merged.siteNotes.text, findItem(merged).status]).toEqual(['Dog in the yard', 'fail']);
});

test("answering an item on the tablet keeps another item's note typed on the phone", async () => {
  const { phone, tablet, id, inspection } = await createSyncedPair();
  const otherKey = inspection.items[0].templateKey;
  await phone.editInspection(id, (current) => answerItem(current, { note: 'Cracked' }, otherKey));
  shiftClock(1000);
  await tablet.editInspection(id, (current) => answerItem(current, { status: 'pass' }));
  await syncInTurn(phone, tablet, phone);
  const merged = await phone.readInspection(id);
  expect([findItem(merged, otherKey).note, findItem(merged).status]).toEqual(['Cracked', 'pass']);
});

test('a device whose clock is an hour slow keeps an edit made after its pull', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  await phone.editInspection(id, setNotes('From the phone'));
  await syncInTurn(phone, tablet);
  shiftClock(-millisecondsInHour);
  await tablet.editInspection(id, setNotes('Corrected on the tablet'));
  await syncInTurn(tablet, phone);
  expect((await phone.readInspection(id)).siteNotes.text).toBe('Corrected on the tablet');
});

test('two edits with the same timestamp resolve alike on both devices', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  await phone.editInspection(id, setNotes('a'));
  await tablet.editInspection(id, setNotes('b'));
  await syncInTurn(phone, tablet, phone);
  expect((await phone.readInspection(id)).siteNotes.text).toBe('b');
});

test('two devices that change the system type do not duplicate items', async () => {
  const { phone, tablet, id, inspection } = await createSyncedPair();
  const changeType = (current) => applyTemplate(current, genericPack, 'aerobic');
  await phone.editInspection(id, changeType);
  shiftClock(1000);
  await tablet.editInspection(id, changeType);
  await syncInTurn(phone, tablet, phone);
  const merged = await phone.readInspection(id);
  expect(merged.items).toHaveLength(changeType(inspection).items.length);
  expect(listApplicableItems(merged)).toHaveLength(genericPack.systemTemplates.aerobic.length);
});

test('an edit made while a pull is in flight is kept', async () => {
  const { phone, tablet, id } = await createSyncedPair();
  await phone.editInspection(id, (current) => answerItem(current, { status: 'fail' }));
  await phone.syncNow();
  tablet.connection.onRequest = (operation) =>
    operation === 'readText' && tablet.editInspection(id, setNotes('Typed meanwhile'));
  await syncInTurn(tablet, phone);
  expect((await phone.readInspection(id)).siteNotes.text).toBe('Typed meanwhile');
});

test('two devices with one device id, as after a device backup, keep both edits', async () => {
  const { account, phone, tablet, id } = await createSyncedPair();
  await phone.stores.storage.flushWrites();
  const clone = await createSyncDevice(account, { values: new Map(phone.values) });
  await phone.editInspection(id, setNotes('From the phone'));
  await clone.editInspection(id, (current) => answerItem(current, { status: 'fail' }));
  await Promise.all([phone.syncNow(), clone.syncNow()]);
  await tablet.syncNow();
  const merged = await tablet.readInspection(id);
  expect([merged.siteNotes.text, findItem(merged).status]).toEqual(['From the phone', 'fail']);
});

test('a device that lost its sync state neither destroys nor shadows its earlier pushes', async () => {
  const { account, phone, id, inspection } = await createSyncedPair(buildInspection());
  await phone.editInspection(id, setNotes('Pushed before the restore'));
  await phone.syncNow();
  const restoredPhone = await createSyncDevice(account);
  await restoredPhone.addInspection(inspection);
  await restoredPhone.enableSync();
  expect((await restoredPhone.readInspection(id)).siteNotes.text).toBe('Pushed before the restore');
});

describe('a first profile typed on a new tablet', () => {
  const IMAGES = { logoPath: 'profile/logo.png', signaturePath: 'profile/signature.png' };
  let phone;
  let tablet;

  beforeEach(async () => {
    const account = createCloudAccount();
    phone = await createSyncDevice(account);
    tablet = await createSyncDevice(account);
    for (const path of Object.values(IMAGES)) await phone.files.writeText(path, path);
    phone.stores.profile.setValue(buildProfile({ ...IMAGES, phone: '512-555-0100' }));
    await phone.enableSync();
    shiftClock(millisecondsInHour);
    tablet.stores.profile.setValue(buildProfile({ company: 'Typed on the tablet' }));
  });

  test('keeps what was typed and takes what it left blank', async () => {
    await tablet.enableSync();
    await phone.syncNow();
    const expected = { ...IMAGES, phone: '512-555-0100', company: 'Typed on the tablet' };
    expect(phone.stores.profile.getState()).toMatchObject(expected);
    expect(tablet.stores.profile.getState()).toMatchObject(expected);
  });

  test('receives the saved signature file', async () => {
    await tablet.enableSync();
    expect(await tablet.files.readText(IMAGES.signaturePath)).toBe(IMAGES.signaturePath);
  });

  test("keeps the phone's images when it is pushed before the cloud lists anything", async () => {
    tablet.connection.isListed = () => false;
    await tablet.enableSync();
    await phone.syncNow();
    expect(phone.stores.profile.getState()).toMatchObject(IMAGES);
  });

  test('can remove the logo from both devices afterwards', async () => {
    await tablet.enableSync();
    const { profile } = tablet.stores;
    profile.setValue(editProfile(profile.getState(), { logoPath: null }));
    await syncInTurn(tablet, phone);
    expect(phone.stores.profile.getState().logoPath).toBeNull();
  });
});
