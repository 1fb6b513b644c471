import { editRecord } from '@/domain/inspectionEdits';
import { deletePhoto } from '@/domain/photoEdits';
import { UnreadableInspectionError } from '@/stores/inspectionStore';
import { loadAppStores } from '@/stores/loadAppStores';

import {
  answerItem,
  attachPhoto,
  buildInspection,
  findItem,
  seedRecords,
} from '../support/builders';
import { createTestServices } from '../support/createTestServices';

const failItem = (inspection) => answerItem(inspection, { status: 'fail' });
const listResults = (stores) => stores.index.state.getState().summaries.map(({ result }) => result);

async function seedInspections(inspections = [buildInspection()]) {
  const services = createTestServices();
  const stores = await seedRecords(services, { inspections });
  const { id } = inspections[0];
  return { services, stores, id, key: stores.keys.inspectionPrefix + id };
}

describe('index', () => {
  test('launch reads no inspection', async () => {
    const { services, key } = await seedInspections();
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');
    expect(listResults(await loadAppStores(services))).toEqual(['incomplete']);
    expect(getItem).not.toHaveBeenCalledWith(key);
  });

  test('lists the latest inspection date first', async () => {
    const dates = ['2026-12-31', '2027-01-08', '2025-06-01'];
    const { stores } = await seedInspections(dates.map((date) => buildInspection({ date })));
    const { summaries } = stores.index.state.getState();
    expect(summaries.map(({ date }) => date)).toEqual(['2027-01-08', '2026-12-31', '2025-06-01']);
  });

  test('an edit after the first writes that inspection only', async () => {
    const { services, stores, id, key } = await seedInspections();
    await stores.inspections.openInspection(id);
    await stores.inspections.editInspection(id, failItem);
    await stores.storage.flushWrites();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');
    await stores.inspections.editInspection(id, (current) => answerItem(current, { note: 'x' }));
    await stores.storage.flushWrites();
    expect(setItem.mock.calls.map(([writtenKey]) => writtenKey)).toEqual([key]);
  });

  test('launch repairs the entry of the inspection that was open at termination', async () => {
    const { services, stores, id } = await seedInspections();
    await stores.inspections.openInspection(id);
    await stores.inspections.editInspection(id, failItem);
    await stores.storage.flushWrites();
    expect(listResults(await loadAppStores(services))).toEqual(['fail']);
  });

  test('launch rebuilds a corrupt index', async () => {
    const { services, stores, id } = await seedInspections();
    services.keyValueStore.values.set(stores.keys.indexShardPrefix + id[0], 'corrupt');
    expect(listResults(await loadAppStores(services))).toEqual(['incomplete']);
  });
});

describe('inspections', () => {
  test('concurrent edits of a closed inspection both apply', async () => {
    const { stores, id } = await seedInspections();
    await Promise.all([
      stores.inspections.editInspection(id, failItem),
      stores.inspections.editInspection(id, (current) =>
        editRecord(current, 'siteNotes', { text: 'Gate code 1234' }),
      ),
    ]);
    const inspection = await stores.inspections.readInspection(id);
    expect([findItem(inspection).status, inspection.siteNotes.text]).toEqual([
      'fail',
      'Gate code 1234',
    ]);
  });

  test('a corrupt inspection is never overwritten', async () => {
    const { services, stores, id, key } = await seedInspections();
    services.keyValueStore.values.set(key, 'corrupt');
    await expect(stores.inspections.deleteInspection(id)).rejects.toThrow(
      UnreadableInspectionError,
    );
    await stores.storage.flushWrites();
    expect(services.keyValueStore.values.get(key)).toBe('corrupt');
  });

  test('a deleted inspection leaves no client data in storage', async () => {
    const { services, stores, id } = await seedInspections();
    await stores.inspections.deleteInspection(id);
    await stores.storage.flushWrites();
    expect(Array.from(services.keyValueStore.values.values()).join()).not.toMatch(/cedar|client/i);
  });

  test('a photo’s file stays while its deletion is not stored', async () => {
    const inspection = attachPhoto(buildInspection());
    const [photo] = inspection.photos;
    const { services, stores, id } = await seedInspections([inspection]);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('full'));
    await stores.inspections.editInspection(id, (current) => deletePhoto(current, photo.id));
    await stores.storage.flushWrites();
    expect(await services.files.listFiles('inspections')).toEqual([photo.filePath]);
  });
});
