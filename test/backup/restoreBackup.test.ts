import { listApplicableItems, listOrphanedItems } from '@/domain/checklist';
import { editRecord, getLatestTimestamp, listImagePaths } from '@/domain/inspectionEdits';
import {
  computeReportHash,
  getInspectionStatus,
  markReportGenerated,
  markReportSent,
} from '@/domain/inspectionStatus';
import { deletePhoto } from '@/domain/photoEdits';
import { editProfile } from '@/domain/profile';
import { createRecord } from '@/domain/record';
import { ENTITLEMENT_KEY, FREE_USE_COUNT_KEY } from '@/stores/entitlementStore';

import {
  backUpDevice,
  buildBackupZip,
  createDevice,
  createTaskOptions,
  editZipEntries,
  listAddresses,
  relaunchDevice,
  restoreZip,
  snapshotStorage,
} from '../support/backups';
import {
  answerItem,
  attachPhoto,
  buildInspection,
  buildProfile,
  findItem,
  massachusettsPack,
} from '../support/builders';

const backedUp = attachPhoto(buildInspection({ address: 'Backed up' }));
const localOnly = attachPhoto(buildInspection({ address: 'Local only' }));
const [photoPath] = listImagePaths(backedUp);

const readInspection = ({ stores }, id = backedUp.id) => stores.inspections.readInspection(id);
const listStoredTexts = ({ services }) =>
  [...services.keyValueStore.values.values(), ...services.files.contents.values()].map(String);
const createSavedNote = (id) =>
  createRecord({ id, templateKey: 'tank.lid', text: id, createdAt: new Date().toISOString() });

async function damageValue(device, key) {
  await device.services.keyValueStore.setItem(key, 'damaged bytes');
  await relaunchDevice(device);
}

describe.each(['merge', 'replace'])('%s', (mode) => {
  test('a restored inspection shows the same checklist', async () => {
    const device = await createDevice();
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), mode);
    const restored = await readInspection(device);
    expect([...listApplicableItems(restored), ...listOrphanedItems(restored)]).toEqual(
      backedUp.items,
    );
  });

  test('a restore is not a change that the backup reminder counts', async () => {
    const device = await createDevice();
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), mode);
    const [summary] = device.stores.index.state.getState().summaries;
    expect(summary.updatedAt).toBe(getLatestTimestamp(backedUp));
  });

  test('Completed and Sent inspections keep their status', async () => {
    const completed = markReportGenerated(backedUp, computeReportHash(backedUp));
    const sent = markReportSent(markReportGenerated(localOnly, computeReportHash(localOnly)));
    const device = await createDevice();
    await restoreZip(device, await buildBackupZip({ inspections: [completed, sent] }), mode);
    expect(getInspectionStatus(await readInspection(device, completed.id))).toBe('completed');
    expect(getInspectionStatus(await readInspection(device, sent.id))).toBe('sent');
  });

  test('a downloaded pack arrives with the inspection that uses it', async () => {
    const source = await createDevice({
      inspections: [buildInspection({ pack: massachusettsPack })],
    });
    await source.stores.codePacks.installPack(massachusettsPack);
    const device = await createDevice();
    await restoreZip(device, await backUpDevice(source), mode);
    expect(device.stores.codePacks.findPack('massachusetts', '2027.1')).toEqual(massachusettsPack);
  });

  test('the entitlement and the free-use counter do not change', async () => {
    const device = await createDevice();
    const { values } = device.services.keyValueStore;
    await device.stores.storage.writeValue(FREE_USE_COUNT_KEY, 2);
    const readValues = () => [values.get(ENTITLEMENT_KEY), values.get(FREE_USE_COUNT_KEY)];
    const valuesBefore = readValues();
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), mode);
    expect(readValues()).toEqual(valuesBefore);
  });

  test('a photo that the zip lacks stays on the device that has it', async () => {
    const device = await createDevice({ inspections: [backedUp] });
    const zip = editZipEntries(await backUpDevice(device), (entries) => delete entries[photoPath]);
    await restoreZip(device, zip, mode);
    expect(await device.services.files.readText(photoPath)).toBe(photoPath);
  });

  test('an unreadable inspection keeps its bytes and its photos', async () => {
    const device = await createDevice({ inspections: [localOnly] });
    await damageValue(device, device.stores.keys.inspectionPrefix + localOnly.id);
    await restoreZip(device, await buildBackupZip(), mode);
    const { keyValueStore, files } = device.services;
    const key = device.stores.keys.inspectionPrefix + localOnly.id;
    expect(await keyValueStore.getItem(key)).toBe('damaged bytes');
    expect(await files.listFiles('inspections')).toEqual(listImagePaths(localOnly));
  });

  test('the backup’s copy of an unreadable inspection opens, and the bytes remain after two restores', async () => {
    const device = await createDevice({ inspections: [backedUp] });
    const zip = await backUpDevice(device);
    await damageValue(device, device.stores.keys.inspectionPrefix + backedUp.id);
    await restoreZip(device, zip, mode);
    await restoreZip(device, zip, mode);
    expect((await readInspection(device)).details).toEqual(backedUp.details);
    expect(listStoredTexts(device)).toContain('damaged bytes');
  });

  test('deleting the restored inspection also deletes the unreadable bytes', async () => {
    const device = await createDevice({ inspections: [backedUp] });
    const zip = await backUpDevice(device);
    await damageValue(device, device.stores.keys.inspectionPrefix + backedUp.id);
    await restoreZip(device, zip, mode);
    await device.stores.inspections.deleteInspection(backedUp.id);
    expect(listStoredTexts(device)).not.toContain('damaged bytes');
  });

  test('the backup’s profile opens in place of an unreadable one, whose bytes stay', async () => {
    const device = await createDevice();
    await damageValue(device, device.stores.keys.profile);
    await restoreZip(device, await buildBackupZip(), mode);
    expect(device.stores.profile.getState().name).toBe('Sample Inspector');
    expect(listStoredTexts(device)).toContain('damaged bytes');
  });

  test('only the new record set remains', async () => {
    const device = await createDevice({ inspections: [localOnly] });
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), mode);
    const keys = await device.services.keyValueStore.getAllKeys();
    const { prefix } = device.stores.keys;
    expect(
      keys.filter((key) => /^(records\/|restore-journal)/.test(key) && !key.startsWith(prefix)),
    ).toEqual([]);
  });

  test('a restore that is cancelled at its last step changes nothing', async () => {
    const device = await createDevice({ inspections: [localOnly] });
    const storageBefore = snapshotStorage(device);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === 1 && controller.abort();
    const options = createTaskOptions({ signal: controller.signal, onProgress });
    const zip = await buildBackupZip({ inspections: [backedUp] });
    await expect(restoreZip(device, zip, mode, options)).rejects.toThrow('aborted');
    expect(snapshotStorage(device)).toEqual(storageBefore);
  });
});

describe('merge', () => {
  test('keeps an inspection that the backup lacks', async () => {
    const device = await createDevice({ inspections: [localOnly] });
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), 'merge');
    expect(listAddresses(device)).toEqual(['Backed up', 'Local only']);
  });

  test('keeps the newer record from each side', async () => {
    const zip = await buildBackupZip({ inspections: [answerItem(backedUp, { status: 'fail' })] });
    const local = editRecord(backedUp, 'siteNotes', { text: 'Gate code 1234' });
    const device = await createDevice({ inspections: [local] });
    await restoreZip(device, zip, 'merge');
    const merged = await readInspection(device);
    expect([findItem(merged).status, merged.siteNotes.text]).toEqual(['fail', 'Gate code 1234']);
  });

  test('leaves no file for a photo that was deleted since the backup', async () => {
    const local = deletePhoto(backedUp, backedUp.photos[0].id);
    const device = await createDevice({ inspections: [local] });
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), 'merge');
    expect([...device.services.files.contents.keys()]).toEqual([]);
  });

  test('fills the fields that a new device’s later profile left blank', async () => {
    const zip = await buildBackupZip({ profile: buildProfile({ phone: '512-555-0100' }) });
    const device = await createDevice({ profile: buildProfile() });
    await restoreZip(device, zip, 'merge');
    expect(device.stores.profile.getState().phone).toBe('512-555-0100');
  });

  test('takes nothing from another inspector’s profile', async () => {
    const colleague = { name: 'Colleague', licenseNumber: 'OS1', signaturePath: 'profile/a.png' };
    const device = await createDevice();
    const profile = device.stores.profile.getState();
    await restoreZip(device, await buildBackupZip({ profile: buildProfile(colleague) }), 'merge');
    expect(device.stores.profile.getState()).toEqual(profile);
  });

  test('keeps the saved notes of both sides', async () => {
    const [source, device] = [await createDevice(), await createDevice()];
    source.stores.savedNotes.setValue([createSavedNote('backed-up')]);
    device.stores.savedNotes.setValue([createSavedNote('local')]);
    await restoreZip(device, await backUpDevice(source), 'merge');
    expect(device.stores.savedNotes.getState().map(({ id }) => id)).toEqual(['local', 'backed-up']);
  });
});

describe('replace', () => {
  test('removes an inspection that the backup lacks, with its photos and PDF', async () => {
    const device = await createDevice({ inspections: [localOnly] });
    await device.services.files.writeText(`reports/${localOnly.id}/1/Report.pdf`, 'PDF');
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), 'replace');
    expect(listAddresses(device)).toEqual(['Backed up']);
    expect([...device.services.files.contents.keys()]).toEqual([photoPath]);
  });

  test('undoes a newer edit', async () => {
    const device = await createDevice({ inspections: [answerItem(backedUp, { status: 'fail' })] });
    await restoreZip(device, await buildBackupZip({ inspections: [backedUp] }), 'replace');
    expect(findItem(await readInspection(device)).status).toBe('unanswered');
  });

  test('takes the backup’s profile over a newer one', async () => {
    const zip = await buildBackupZip();
    const profile = editProfile(buildProfile(), { name: 'Newer' });
    const device = await createDevice({ profile });
    await restoreZip(device, zip, 'replace');
    expect(device.stores.profile.getState().name).toBe('Sample Inspector');
  });
});
