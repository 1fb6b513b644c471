import { Buffer } from 'node:buffer';

import { computeFindingsHash } from '@/domain/findings';
import { listImagePaths } from '@/domain/inspectionEdits';
import { computeReportHash, getInspectionStatus } from '@/domain/inspectionStatus';
import { findPrintedSignature } from '@/domain/signatures';

// A release must open what every earlier one stored. Never regenerate these files: add a migration.
import cloudFixture from '../fixtures/cloud-v1.json';
import storageFixture from '../fixtures/storage-v1.json';
import { createCloudAccount } from '../support/simulatedCloud';
import { createSyncDevice } from '../sync/support/testDevice';

const INSPECTION_ID = 'sent-inspection';

const findStoredValue = (keySuffix) =>
  Object.entries(storageFixture).find(([key]) => key.endsWith(keySuffix))[1].value;

function createFixtureAccount() {
  const account = createCloudAccount();
  for (const [path, content] of Object.entries(cloudFixture)) {
    const isImage = typeof content === 'string';
    account.contents.set(path, Buffer.from(isImage ? content : JSON.stringify(content)));
    if (isImage) account.directories.add(path.split('/')[0]);
  }
  return account;
}

function launchFromStorage() {
  const entries = Object.entries(storageFixture).map(([key, json]) => [key, JSON.stringify(json)]);
  return createSyncDevice(createFixtureAccount(), { values: new Map(entries) });
}

async function syncFromCloud() {
  const device = await createSyncDevice(createFixtureAccount());
  await device.enableSync();
  return device;
}

describe.each([
  ['version 1 storage', launchFromStorage],
  ['version 1 cloud files', syncFromCloud],
])('from %s', (_name, openDevice) => {
  let stores;
  let inspection;

  beforeEach(async () => {
    ({ stores } = await openDevice());
    inspection = await stores.inspections.readInspection(INSPECTION_ID);
  });

  test('an inspection opens whole', () => {
    expect(inspection).toMatchObject(findStoredValue(`/inspection/${INSPECTION_ID}`));
  });

  test('a Sent inspection is still Sent', () => {
    expect(getInspectionStatus(inspection)).toBe('sent');
  });

  test('the client’s signature is still valid', () => {
    expect(findPrintedSignature(inspection, 'client')).toBeDefined();
  });

  test('the findings hash and the report hash are unchanged', () => {
    expect([computeFindingsHash(inspection), computeReportHash(inspection)]).toEqual([
      '8c6ceeae4f12908cf0aea2eb07ead189',
      '01989bb8b4fc573834d810b7a9fe5425',
    ]);
  });

  test('the list shows that inspection and not the deleted one', () => {
    expect(stores.index.state.getState()).toMatchObject({
      summaries: [{ id: INSPECTION_ID, status: 'sent', result: 'pass' }],
      unreadableIds: [],
    });
  });

  test('the profile, the saved notes and the downloaded pack open whole', () => {
    expect([
      stores.profile.getState(),
      stores.savedNotes.getState(),
      stores.codePacks.findPack('sample', '2027.1'),
    ]).toMatchObject(['/profile', '/saved-notes', 'code-pack/sample/2027.1'].map(findStoredValue));
  });
});

test('version 1 storage keeps the settings, the photo target and the purchase', async () => {
  const { settings, photoTarget, entitlement } = (await launchFromStorage()).stores;
  const values = [settings, photoTarget, entitlement.purchase, entitlement.freeUseCount];
  expect(values.map((value) => value.getState())).toMatchObject(
    values.map(({ key }) => storageFixture[key].value),
  );
});

test('version 1 storage keeps sync on, with nothing to transfer', async () => {
  const device = await launchFromStorage();
  await device.syncNow();
  expect(device.getState()).toMatchObject({ isEnabled: true, pendingCount: 0, failure: null });
  expect(device.takeRequests(/readText|writeText/)).toEqual([]);
});

test('version 1 cloud images reach a new device', async () => {
  const device = await syncFromCloud();
  const paths = listImagePaths(await device.readInspection(INSPECTION_ID));
  expect(await Promise.all(paths.map(device.files.readText))).toEqual(paths);
});
