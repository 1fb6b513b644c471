import { listImagePaths } from '@/domain/inspectionEdits';
import { deletePhoto } from '@/domain/photoEdits';
import { loadAppStores } from '@/stores/loadAppStores';

import { answerItem, attachPhoto, buildInspection, seedRecords } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

const inspection = attachPhoto(attachPhoto(buildInspection({ id: 'a' })));
const otherInspection = buildInspection({ id: 'b' });
const failItem = (current) => answerItem(current, { status: 'fail' });
const waitForMicrotasks = () => new Promise((resolve) => setImmediate(resolve));
const getResult = ({ index }, id) =>
  index.state.getState().summaries.find((summary) => summary.id === id).result;

let services;
let stores;

beforeEach(async () => {
  services = createTestServices();
  stores = await seedRecords(services, { inspections: [inspection, otherInspection] });
});

/** The process ends at the next call, which therefore neither takes effect nor returns. */
function terminateAtFileMethod(methodName) {
  jest.spyOn(services.files, methodName).mockReturnValueOnce(new Promise(() => {}));
}

async function terminateWithOpenEdit(id) {
  await stores.inspections.openInspection(id);
  await stores.inspections.editInspection(id, failItem);
  await stores.storage.flushWrites();
}

function failNextRead(id) {
  const { getItem } = services.keyValueStore;
  services.keyValueStore.getItem = async (key) => {
    if (key !== stores.keys.inspectionPrefix + id) return getItem(key);
    services.keyValueStore.getItem = getItem;
    throw new Error('The database is locked');
  };
}

describe('launch deletes the files that termination left', () => {
  test('of a deleted inspection', async () => {
    await services.files.writeText('reports/a/1/Report.pdf', 'PDF');
    terminateAtFileMethod('deleteDirectory');
    void stores.inspections.deleteInspection('a');
    await waitForMicrotasks();
    await loadAppStores(services);
    expect([...services.files.contents.keys()]).toEqual([]);
  });

  test('of a deleted photo, and no other', async () => {
    terminateAtFileMethod('deleteFile');
    void stores.inspections.editInspection('a', (current) =>
      deletePhoto(current, current.photos[0].id),
    );
    await waitForMicrotasks();
    await loadAppStores(services);
    expect([...services.files.contents.keys()]).toEqual(listImagePaths(inspection).slice(1));
  });
});

test('launch repairs an entry whose save overlapped an earlier one', async () => {
  let finishCleanup;
  jest
    .spyOn(services.files, 'deleteDirectory')
    .mockReturnValueOnce(new Promise((resolve) => (finishCleanup = resolve)));
  void stores.inspections.deleteInspection('a');
  await waitForMicrotasks();
  void stores.inspections.editInspection('b', failItem);
  await waitForMicrotasks();
  const { setItem } = services.keyValueStore;
  let isTerminated = false;
  services.keyValueStore.setItem = async (key, value) => {
    isTerminated ||= key === `${stores.keys.indexShardPrefix}b`;
    if (isTerminated) throw new Error('The process has ended');
    await setItem(key, value);
  };
  finishCleanup();
  await waitForMicrotasks();
  services.keyValueStore.setItem = setItem;
  expect(getResult(await loadAppStores(services), 'b')).toBe('fail');
});

describe('after a read that fails once', () => {
  test('a later launch still repairs the stale entry', async () => {
    await terminateWithOpenEdit('a');
    failNextRead('a');
    stores = await loadAppStores(services);
    await stores.inspections.editInspection('b', failItem);
    await stores.storage.flushWrites();
    expect(getResult(await loadAppStores(services), 'a')).toBe('fail');
  });

  test('the next read repairs the stale entry', async () => {
    await terminateWithOpenEdit('a');
    failNextRead('a');
    stores = await loadAppStores(services);
    await stores.inspections.readInspection('a');
    expect(getResult(stores, 'a')).toBe('fail');
  });

  test('the next read stops reporting the inspection as unreadable', async () => {
    failNextRead('a');
    await expect(stores.inspections.readInspection('a')).rejects.toThrow();
    await stores.inspections.readInspection('a');
    expect(stores.index.state.getState().unreadableIds).toEqual([]);
  });
});
