import { listApplicableItems, listOrphanedItems } from '@/domain/checklist';
import { editRecord, listImagePaths } from '@/domain/inspectionEdits';
import {
  computeReportHash,
  getInspectionStatus,
  markReportGenerated,
  markReportSent,
} from '@/domain/inspectionStatus';
import { createRecord } from '@/domain/record';
import { ENTITLEMENT_KEY, FREE_USE_COUNT_KEY } from '@/stores/entitlementStore';

import {
  backUpDevice,
  buildBackupZip,
  createDevice,
  createTaskOptions,
  editZipEntries,
  listAddresses,
  massachusettsPack,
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
} from '../support/builders';

const backedUp = attachPhoto(buildInspection({ address: 'Backed up' }));
const localOnly = attachPhoto(buildInspection({ address: 'Local only' }));
const [photoPath] = listImagePaths(backedUp);

const readInspection = ({ stores }, id = backedUp.id) => stores.inspections.readInspection(id);
const listStoredTexts = ({ services }) => [...services.keyValueStore.values.values()];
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

  test('the backup’s copy of an unreadable inspection opens, and the bytes outlast two restores', async () => {
    const device = await createDevice({ inspections: [backedUp] });
    const zip = await backUpDevice(device);
    await damageValue(device, device.stores.keys.inspectionPrefix + backedUp.id);
    await restoreZip(device, zip, mode);
    await restoreZip(device, zip, mode);
    expect((await readInspection(device)).details).toEqual(backedUp.details);
    expect(listStoredTexts(device)).toContain('damaged bytes');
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
    const profile = { ...buildProfile({ name: 'Newer' }), updatedAt: '2099-01-01T00:00:00.000Z' };
    const device = await createDevice({ profile });
    await restoreZip(device, zip, 'replace');
    expect(device.stores.profile.getState().name).toBe('Sample Inspector');
  });
});
