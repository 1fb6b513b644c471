import { listApplicableItems } from '@/domain/checklist';
import { listImagePaths } from '@/domain/inspectionEdits';
import { loadAppStores } from '@/stores/loadAppStores';

import { backUpDevice, createDevice, relaunchDevice, restoreZip } from '../support/backups';
import {
  answerItem,
  attachPhoto,
  buildInspection,
  buildProfile,
  massachusettsPack,
} from '../support/builders';

const WRITE_METHODS = {
  keyValueStore: ['setItem', 'removeItem', 'multiRemove'],
  files: [
    'writeText',
    'writeBase64',
    'importFile',
    'copyFile',
    'moveFile',
    'deleteFile',
    'deleteDirectory',
  ],
};

/** Whether the write at `index` takes effect and whether it rejects, given the failing index. */
const FAULTS = {
  'one write fails': (index, failingIndex) => ({
    isApplied: index !== failingIndex,
    isRejected: index === failingIndex,
  }),
  'one write is stored but rejects': (index, failingIndex) => ({
    isApplied: true,
    isRejected: index === failingIndex,
  }),
  'the process ends at a write': (index, failingIndex) => ({
    isApplied: index < failingIndex,
    isRejected: index >= failingIndex,
  }),
};

const shared = attachPhoto(buildInspection({ address: 'On both sides' }));
const localInspections = [
  attachPhoto(answerItem(shared, { status: 'fail' })),
  attachPhoto(buildInspection({ address: 'Local only' })),
];
const localProfile = buildProfile({ name: 'Local profile' });
let zip;

beforeAll(async () => {
  const backupOnly = attachPhoto(buildInspection({ address: 'Backup', pack: massachusettsPack }));
  const source = await createDevice({ inspections: [shared, backupOnly] });
  await source.stores.codePacks.installPack(massachusettsPack);
  zip = await backUpDevice(source);
});

const createLocalDevice = () =>
  createDevice({ profile: localProfile, inspections: localInspections });

/** What the user can open. Rejects when a record's image has no file. */
async function readVisibleData({ stores, services }) {
  const inspections = {};
  for (const { id } of stores.index.state.getState().summaries) {
    const inspection = await stores.inspections.readInspection(id);
    inspections[id] = {
      items: listApplicableItems(inspection),
      images: await Promise.all(listImagePaths(inspection).map(services.files.readText)),
      hasPack: stores.codePacks.findPack(inspection.details.codePackId, '2027.1') !== undefined,
    };
  }
  return { profile: stores.profile.getState(), inspections };
}

/** Also covers leftovers: unused images, staged files and the keys of another record set. */
async function readLaunchState(device) {
  await relaunchDevice(device);
  const keys = await device.services.keyValueStore.getAllKeys();
  const paths = [...device.services.files.contents.keys()];
  return {
    ...(await readVisibleData(device)),
    paths: paths.filter((path) => !path.startsWith('file:///cache/')).sort(),
    leftoverKeys: keys.filter(
      (key) =>
        /^(records\/|restore-journal)/.test(key) && !key.startsWith(device.stores.keys.prefix),
    ),
  };
}

/** Resolves with the number of writes that the restore attempted, and whether it resolved. */
async function restoreWithFault(device, mode, getOutcome) {
  let writeCount = 0;
  const spies = Object.entries(WRITE_METHODS).flatMap(([serviceName, methodNames]) =>
    methodNames.map((methodName) => {
      const service = device.services[serviceName];
      const write = service[methodName];
      return jest.spyOn(service, methodName).mockImplementation(async (...args) => {
        const { isApplied, isRejected } = getOutcome(writeCount++);
        if (isApplied) await write(...args);
        if (isRejected) throw new Error(`Injected failure of ${methodName}`);
      });
    }),
  );
  const [result] = await Promise.allSettled([restoreZip(device, zip, mode)]);
  spies.forEach((spy) => spy.mockRestore());
  return { writeCount, isRestored: result.status === 'fulfilled' };
}

describe.each(['merge', 'replace'])('%s', (mode) => {
  test.each(Object.entries(FAULTS))(
    'when %s, at any step, the next launch has the old data or the new, whole',
    async (_name, getOutcome) => {
      const oldState = await readLaunchState(await createLocalDevice());
      const restoredDevice = await createLocalDevice();
      const { writeCount } = await restoreWithFault(restoredDevice, mode, () => ({
        isApplied: true,
      }));
      const newState = await readLaunchState(restoredDevice);
      const outcomes = new Set();

      for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
        const device = await createLocalDevice();
        const { isRestored } = await restoreWithFault(device, mode, (index) =>
          getOutcome(index, failingIndex),
        );
        expect(await readLaunchState(device)).toEqual(isRestored ? newState : oldState);
        outcomes.add(isRestored);
      }
      expect(outcomes).toEqual(new Set([false, true]));
    },
  );
});

test('a restore stops when a local value cannot be read, rather than drop it', async () => {
  const device = await createLocalDevice();
  const { keyValueStore } = device.services;
  const { getItem } = keyValueStore;
  const failingKey = device.stores.keys.inspectionPrefix + localInspections[1].id;
  keyValueStore.getItem = (key) =>
    key === failingKey ? Promise.reject(new Error('Read failed')) : getItem(key);
  await expect(restoreZip(device, zip, 'merge')).rejects.toThrow('Read failed');
  expect((await loadAppStores(device.services)).keys).toEqual(device.stores.keys);
});
