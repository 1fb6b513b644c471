import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { editRecord, listImagePaths } from '@/domain/inspectionEdits';

import { backUpDevice, createDevice, listAddresses, restoreZip } from '../support/backups';
import { attachPhoto, buildInspection } from '../support/builders';
import { shiftClock } from '../support/fakeClock';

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

const editAddress = ({ stores }, address) =>
  stores.inspections.editInspection(inspection.id, (current) =>
    editRecord(current, 'details', { address }),
  );
const isSyncEnabled = ({ stores }) => stores.sync.state.getState().isEnabled;

beforeEach(async () => {
  jest.useFakeTimers();
  inspection = attachPhoto(buildInspection({ address: 'Restored' }));
  phone = await createDevice({ inspections: [inspection] });
  tablet = await createDevice();
  tablet.services.cloudSync.connection.account = phone.services.cloudSync.connection.account;
  await syncDevices(phone, tablet);
  zip = await backUpDevice(phone);
  shiftClock(24 * millisecondsInHour);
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

  test('an earlier deletion that has not been pulled does not apply', async () => {
    await tablet.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(tablet);
    shiftClock(millisecondsInMinute);
    await restoreAndSync();
    expect([listAddresses(phone), listAddresses(tablet)]).toEqual([['Restored'], ['Restored']]);
  });

  test('a local deletion with a timestamp far in the future does not apply', async () => {
    shiftClock(100 * millisecondsInHour);
    await phone.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(phone);
    shiftClock(-100 * millisecondsInHour);
    await restoreAndSync();
    expect(listAddresses(phone)).toEqual(['Restored']);
  });

  test('another device’s newer edits beat the restored fields', async () => {
    await editAddress(tablet, 'Edited on the tablet');
    shiftClock(millisecondsInHour);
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

  test('a deletion a minute later applies, on a device that has not pulled the restore', async () => {
    await restoreZip(phone, zip, mode);
    shiftClock(millisecondsInMinute);
    await tablet.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(phone, tablet, phone);
    expect([listAddresses(phone), listAddresses(tablet)]).toEqual([[], []]);
  });

  test('a deletion right after the restore does not discard another device’s later edit', async () => {
    await restoreZip(phone, zip, mode);
    await phone.stores.inspections.deleteInspection(inspection.id);
    shiftClock(millisecondsInMinute);
    await editAddress(tablet, 'Edited on the tablet');
    await syncDevices(phone, tablet, phone);
    expect(listAddresses(phone)).toEqual(['Edited on the tablet']);
  });

  test('a later deletion leaves none of the client’s details in the cloud', async () => {
    await restoreAndSync();
    await phone.stores.inspections.deleteInspection(inspection.id);
    await syncDevices(phone, tablet);
    const { contents } = phone.services.cloudSync.connection.account;
    expect(Array.from(contents.values()).join()).not.toContain(inspection.details.clientName);
  });

  test('an unreadable inspection regains the edits that only the cloud holds', async () => {
    await editAddress(phone, 'Edited after the backup');
    await syncDevices(phone);
    const key = phone.stores.keys.inspectionPrefix + inspection.id;
    await phone.services.keyValueStore.setItem(key, 'damaged bytes');
    await restoreAndSync();
    expect(listAddresses(phone)).toEqual(['Edited after the backup']);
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
