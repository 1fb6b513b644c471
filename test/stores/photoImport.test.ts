import { importPhotos } from '@/stores/photoImport';

import { buildBackupZip, createDevice, restoreZip } from '../support/backups';
import { buildInspection, findItem } from '../support/builders';

const inspection = buildInspection();
let device;

beforeEach(async () => {
  device = await createDevice({ inspections: [inspection] });
});

const listStoredPaths = () => [...device.services.files.contents.keys()];

async function importPickedPhoto() {
  const { services, stores } = device;
  const uris = await services.camera.pickPhotos();
  await importPhotos(services, stores, {
    inspectionId: inspection.id,
    itemId: findItem(inspection).id,
    uris,
  });
  await stores.storage.flushWrites();
}

/** Resolves `task` before the next resize starts. */
function runBeforeResize(task) {
  const { resizeImage } = device.services.images;
  device.services.images.resizeImage = async (uri) => {
    await task();
    return resizeImage(uri);
  };
}

test('the full-size original does not stay in the cache', async () => {
  await importPickedPhoto();
  expect(listStoredPaths()).toEqual([expect.stringMatching(/^inspections\//)]);
});

test('the original stays while the photo’s record is not stored', async () => {
  jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValue(new Error('full'));
  await importPickedPhoto();
  expect(listStoredPaths()).toContainEqual(expect.stringContaining('/cache/'));
});

test('a photo that could not be stored stays in the target, for the next launch', async () => {
  jest.spyOn(device.services.files, 'importFile').mockRejectedValue(new Error('ENOSPC'));
  await importPickedPhoto();
  expect(device.stores.photoTarget.getState()?.uris).toHaveLength(1);
});

test('an inspection deleted during the import is left without a file', async () => {
  runBeforeResize(() => device.stores.inspections.deleteInspection(inspection.id));
  await importPickedPhoto();
  expect(await device.services.files.listFiles('inspections')).toEqual([]);
});

test('a Merge restore that starts during the import keeps the photo', async () => {
  const zip = await buildBackupZip();
  runBeforeResize(() => new Promise((resolve) => setImmediate(resolve)));
  await Promise.all([importPickedPhoto(), restoreZip(device, zip, 'merge')]);
  expect((await device.stores.inspections.readInspection(inspection.id)).photos).toHaveLength(1);
});
