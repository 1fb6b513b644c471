import { editRecord, listImagePaths } from '@/domain/inspectionEdits';

import { backUpDevice, createDevice, listAddresses, restoreZip } from '../support/backups';
import { attachPhoto, buildInspection } from '../support/builders';

const HOUR_MS = 60 * 60 * 1000;

let inspection;
let phone;
let tablet;
let zip;

async function syncDevices(...devices) {
  for (const { stores } of devices) {
    if (!stores.sync.state.getState().isEnabled) await stores.sync.enableSync();
    await stores.sync.syncNow();
  }
}

const advanceClock = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);
const isSyncEnabled = ({ stores }) => stores.sync.state.getState().isEnabled;

beforeEach(async () => {
  jest.useFakeTimers();
  inspection = attachPhoto(buildInspection({ address: 'Restored' }));
  phone = await createDevice({ inspections: [inspection] });
  tablet = await createDevice();
  tablet.services.cloudSync.connection.account = phone.services.cloudSync.connection.account;
  await syncDevices(phone, tablet);
  zip = await backUpDevice(phone);
  advanceClock(24 * HOUR_MS);
});

describe.each(['merge', 'replace'])('%s', (mode) => {
  async function restoreAndSync() {
    await restoreZip(phone, zip, mode);
    await syncDevices(phone, tablet, phone);
  }

  test('an inspection that both devices saw deleted returns to both, with its photo', async () => {
    await phone.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(phone, tablet);
    await restoreAndSync();
    for (const device of [phone, tablet]) {
      expect(listAddresses(device)).toEqual(['Restored']);
      expect(await device.services.files.listFiles('inspections')).toEqual(
        listImagePaths(inspection),
      );
    }
  });

  test('an unpulled deletion from a device whose clock is an hour ahead does not apply', async () => {
    advanceClock(HOUR_MS);
    await tablet.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(tablet);
    advanceClock(-HOUR_MS);
    await restoreAndSync();
    expect([listAddresses(phone), listAddresses(tablet)]).toEqual([['Restored'], ['Restored']]);
  });

  test('a local deletion with a timestamp far in the future does not apply', async () => {
    advanceClock(100 * HOUR_MS);
    await phone.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(phone);
    advanceClock(-100 * HOUR_MS);
    await restoreAndSync();
    expect(listAddresses(phone)).toEqual(['Restored']);
  });

  test('another device’s newer edits beat the restored fields', async () => {
    await tablet.stores.inspections.editInspection(inspection.id, (current) =>
      editRecord(current, 'details', { address: 'Edited on the tablet' }),
    );
    advanceClock(HOUR_MS);
    await phone.stores.inspections.deleteInspection(inspection.id);
    await restoreAndSync();
    expect(listAddresses(phone)).toEqual(['Edited on the tablet']);
  });

  test('a restored inspection can be deleted again at once', async () => {
    await restoreAndSync();
    await tablet.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(tablet, phone);
    expect(listAddresses(phone)).toEqual([]);
  });
});

test('merge leaves sync on', async () => {
  await restoreZip(phone, zip, 'merge');
  expect(isSyncEnabled(phone)).toBe(true);
});

test('replace turns sync off without a request, from the old stores or the new', async () => {
  const oldStores = phone.stores;
  const { requests } = phone.services.cloudSync.connection;
  requests.length = 0;
  await restoreZip(phone, zip, 'replace');
  await Promise.all([oldStores.sync.syncNow(), phone.stores.sync.syncNow()]);
  expect([isSyncEnabled(phone), requests]).toEqual([false, []]);
});

test('an inspection that replace removed returns when sync is turned on again', async () => {
  await phone.stores.inspections.addInspection(buildInspection({ address: 'Newer' }));
  await syncDevices(phone);
  await restoreZip(phone, zip, 'replace');
  await syncDevices(phone);
  expect(listAddresses(phone)).toEqual(['Newer', 'Restored']);
});
