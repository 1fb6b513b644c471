import { unzipSync } from 'fflate';

import { listImagePaths } from '@/domain/inspectionEdits';
import { deletePhoto } from '@/domain/photoEdits';
import { createBackup } from '@/stores/backup/createBackup';
import { ENTITLEMENT_KEY } from '@/stores/entitlementStore';

import {
  backUpDevice,
  buildBackupZip,
  createDevice,
  createTaskOptions,
  readBackupJson,
  relaunchDevice,
} from '../support/backups';
import { attachPhoto, buildInspection, massachusettsPack } from '../support/builders';

const inspection = attachPhoto(attachPhoto(buildInspection()));
const [firstPhotoPath] = listImagePaths(inspection);

const runBackup = ({ stores, services }, options = {}) =>
  createBackup(stores, services, createTaskOptions(options));

test('the zip holds the JSON file and each image at the path that its record names', async () => {
  const zip = await buildBackupZip({ inspections: [inspection] });
  expect(Object.keys(unzipSync(zip)).sort()).toEqual(
    ['backup.json', ...listImagePaths(inspection)].sort(),
  );
});

test('a deleted photo’s file is not reported as missing', async () => {
  const editedInspection = deletePhoto(inspection, inspection.photos[0].id);
  const { summary } = await runBackup(await createDevice({ inspections: [editedInspection] }));
  expect(summary).toMatchObject({ images: [{ kind: 'photo' }], missingImages: [] });
});

test('the entitlement and the free-use counter are not in the backup', async () => {
  const device = await createDevice({ inspections: [inspection] });
  const purchase = { lifetimeUnlocked: true, transactionId: 'transaction-1', verifiedAt: null };
  await device.stores.storage.writeValue(ENTITLEMENT_KEY, purchase);
  await relaunchDevice(device);
  expect(JSON.stringify(readBackupJson(await backUpDevice(device)))).not.toMatch(
    /transaction-1|unlock|entitlement|free-?use/i,
  );
});

test('a deleted inspection is not in the backup', async () => {
  const device = await createDevice({ inspections: [inspection] });
  await device.stores.inspections.deleteInspection(inspection.id);
  expect(readBackupJson(await backUpDevice(device)).inspections).toEqual([]);
});

test('only the downloaded pack version in use is in the backup', async () => {
  const inspections = [inspection, buildInspection({ pack: massachusettsPack })];
  const device = await createDevice({ inspections });
  await device.stores.codePacks.installPack(massachusettsPack);
  await device.stores.codePacks.installPack({ ...massachusettsPack, version: '2027.2' });
  expect(readBackupJson(await backUpDevice(device)).codePacks).toEqual([massachusettsPack]);
});

test('an unreadable inspection is left out and counted', async () => {
  const device = await createDevice({ inspections: [inspection, buildInspection()] });
  await device.services.keyValueStore.setItem(
    device.stores.keys.inspectionPrefix + inspection.id,
    '{',
  );
  const { unreadableCount, summary } = await runBackup(device);
  expect([unreadableCount, summary.inspectionDates.length]).toEqual([1, 1]);
});

test('a photo without a file is counted', async () => {
  const device = await createDevice({ inspections: [inspection] });
  await device.services.files.deleteFile(firstPhotoPath);
  const { summary } = await runBackup(device);
  expect(summary.missingImages).toEqual([{ kind: 'photo', path: firstPhotoPath }]);
});

test('no image is read into JavaScript', async () => {
  const device = await createDevice({ inspections: [inspection] });
  const files = { ...device.services.files, readBase64: jest.fn(), readText: jest.fn() };
  await runBackup({ ...device, services: { ...device.services, files } });
  expect([...files.readBase64.mock.calls, ...files.readText.mock.calls]).toEqual([]);
});

test('each inspection is read once and each image is copied once', async () => {
  const inspections = Array.from({ length: 40 }, () => attachPhoto(buildInspection()));
  const device = await createDevice({ inspections });
  const getItem = jest.spyOn(device.services.keyValueStore, 'getItem');
  const copyFile = jest.spyOn(device.services.files, 'copyFile');
  await runBackup(device);
  const inspectionReads = getItem.mock.calls.filter(([key]) => key.includes('/inspection/'));
  expect([inspectionReads.length, copyFile.mock.calls.length]).toEqual([40, 40]);
});

test('only the newest zip stays in the staging directory', async () => {
  const device = await createDevice({ inspections: [inspection] });
  await runBackup(device);
  const { path } = await runBackup(device);
  expect(await device.services.files.listFiles('staging')).toEqual([path]);
});

test('the next launch deletes the zip', async () => {
  const device = await createDevice({ inspections: [inspection] });
  await runBackup(device);
  await relaunchDevice(device);
  expect(await device.services.files.listFiles('staging')).toEqual([]);
});

test('a cancelled backup leaves no file', async () => {
  const device = await createDevice({ inspections: [inspection] });
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.2 && controller.abort();
  await expect(runBackup(device, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await device.services.files.listFiles('staging')).toEqual([]);
});

test('a backup is refused when the disk is too full for it', async () => {
  const device = await createDevice({ inspections: [inspection] });
  device.services.files.getFreeBytes = async () => 1e6;
  await expect(runBackup(device)).rejects.toMatchObject({ reason: 'noSpace' });
});
