import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { listImagePaths } from '@/domain/inspectionEdits';
import { editProfile, listProfileImagePaths } from '@/domain/profile';

import { buildInspection, buildProfile } from '../support/builders';
import { installFakeClock } from '../support/fakeClock';
import { createCloudAccount } from '../support/simulatedCloud';
import { createEditLog, takeSnapshot } from './support/editLog';
import {
  INSPECTION_EDITS,
  PROFILE_EDITS,
  SAVED_NOTE_EDITS,
  smallPack,
} from './support/historyEdits';
import { createSyncDevice, syncInTurn } from './support/testDevice';

const START_TIME_MS = Date.parse('2027-01-08T15:00:00Z');
const FINAL_SYNC_ROUND_COUNT = 3;

installFakeClock();

const selectName = (edits) => fc.constantFrom(...Object.keys(edits));
const createWeightedAction = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const actionArbitrary = fc.oneof(
  createWeightedAction(16, 'editInspection', { name: selectName(INSPECTION_EDITS) }),
  createWeightedAction(6, 'editInspection', {
    name: fc.constantFrom('addPhoto', 'photoMarkup', 'deletePhoto', 'answer'),
  }),
  createWeightedAction(2, 'editProfile', { name: selectName(PROFILE_EDITS) }),
  createWeightedAction(2, 'editSavedNotes', { name: selectName(SAVED_NOTE_EDITS) }),
  createWeightedAction(1, 'createInspection'),
  createWeightedAction(1, 'deleteInspection'),
  createWeightedAction(2, 'setOnline', { isOnline: fc.boolean() }),
  createWeightedAction(8, 'sync'),
  createWeightedAction(2, 'syncWithDelay', { filter: fc.constantFrom('isListed', 'isDownloaded') }),
  createWeightedAction(2, 'interruptSync', {
    hook: fc.constant('onRequest'),
    firstFailure: fc.constantFrom('uploadContent', 'deleteFile'),
    isTerminated: fc.boolean(),
  }),
  createWeightedAction(3, 'interruptSync', {
    hook: fc.constantFrom('onRequest', 'onResponse'),
    firstFailure: fc.nat(14),
    isTerminated: fc.boolean(),
  }),
);

const historyArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, -millisecondsInHour, millisecondsInHour, 40), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      elapsedMs: fc.constantFrom(0, 1, 60_000),
      seed: fc.nat(999),
      action: actionArbitrary,
    }),
    { minLength: 20, maxLength: 40 },
  ),
});

function selectInspectionId(device, seed) {
  const { summaries } = device.stores.index.state.getState();
  return summaries[seed % summaries.length]?.id;
}

const EDIT_ACTIONS = {
  async createInspection(device, input) {
    await device.addInspection(buildInspection({ id: input.id, pack: smallPack }));
    const addPhoto = (current) => INSPECTION_EDITS.addPhoto(current, input);
    await device.editInspection(input.id, addPhoto);
  },
  async editInspection(device, input) {
    const id = selectInspectionId(device, input.seed);
    if (id) await device.editInspection(id, (each) => INSPECTION_EDITS[input.name](each, input));
  },
  async deleteInspection(device, { seed }) {
    const id = selectInspectionId(device, seed);
    if (id) await device.deleteInspection(id);
  },
  async editProfile({ stores: { profile }, files }, input) {
    const changes = PROFILE_EDITS[input.name](input);
    if (changes.signaturePath) await files.writeText(changes.signaturePath, changes.signaturePath);
    profile.setValue(editProfile(profile.getState(), changes));
  },
  async editSavedNotes({ stores: { savedNotes } }, input) {
    savedNotes.setValue(SAVED_NOTE_EDITS[input.name](savedNotes.getState(), input));
  },
};

const SYNC_ACTIONS = {
  sync: (device) => device.syncNow(),
  setOnline: (device, { isOnline }) => device.network.setOnline(isOnline),
  /** Some of the other devices' files have not propagated to this one. */
  async syncWithDelay(device, { filter, seed }) {
    device.connection[filter] = (path) => (path.charCodeAt(path.length - 6) + seed) % 2 === 0;
    await device.syncNow();
    device.connection[filter] = () => true;
  },
  /** `firstFailure` is the index or the operation of the request from which on all fail. */
  async interruptSync(device, { hook, firstFailure, isTerminated }) {
    let requestIndex = 0;
    let isFailing = false;
    device.connection[hook] = (operation) => {
      isFailing ||= [requestIndex++, operation].includes(firstFailure);
      if (!isFailing) return;
      if (isTerminated) device.failWrites();
      throw new Error('The connection was lost');
    };
    await device.syncNow();
    device.connection[hook] = () => {};
    if (isTerminated) await device.launch();
  },
};

async function playHistory({ clockOffsetsMs, steps }) {
  let idCount = 0;
  const createId = () => String((idCount += 1)).padStart(12, '0');
  const account = createCloudAccount();
  const devices = await Promise.all(
    clockOffsetsMs.map(() => createSyncDevice(account, { createId })),
  );
  const editLog = createEditLog();
  let timeMs = START_TIME_MS;

  jest.setSystemTime(timeMs);
  devices[0].stores.profile.setValue(buildProfile());
  await EDIT_ACTIONS.createInspection(devices[0], { id: createId(), seed: 0 });
  editLog.logEdit({}, await takeSnapshot(devices[0]));
  for (const device of devices) await device.enableSync();

  for (const { deviceIndex, elapsedMs, seed, action } of steps) {
    const device = devices[deviceIndex];
    const input = { ...action, seed, id: createId() };
    timeMs += elapsedMs;
    jest.setSystemTime(timeMs + clockOffsetsMs[deviceIndex]);
    if (action.type in SYNC_ACTIONS) {
      await SYNC_ACTIONS[action.type](device, input);
    } else {
      const before = await takeSnapshot(device);
      await EDIT_ACTIONS[action.type](device, input);
      editLog.logEdit(before, await takeSnapshot(device));
    }
    await device.stores.storage.flushWrites();
  }

  for (const device of devices) device.network.setOnline(true);
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) await syncInTurn(...devices);
  return { devices, editLog };
}

async function expectExactlyReferencedImages(device) {
  const expectedPaths = listProfileImagePaths(device.stores.profile.getState());
  for (const { id } of device.stores.index.state.getState().entries) {
    expectedPaths.push(...listImagePaths(await device.readInspection(id)));
  }
  const storedFiles = Array.from(device.files.contents, ([path, bytes]) => [path, String(bytes)]);
  expect(storedFiles.sort()).toEqual(expectedPaths.map((path) => [path, path]).sort());
}

async function expectNothingLeftToTransfer(device) {
  device.takeRequests();
  await device.syncNow();
  expect(device.takeRequests(/read|write|upload|download/)).toEqual([]);
  expect(device.getState()).toMatchObject({ failure: null, pendingCount: 0 });
}

test('500 histories on three devices converge and lose no unconflicted edit', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { devices, editLog } = await playHistory(history);
    const snapshot = await takeSnapshot(devices[0]);
    expect(editLog.listLostEdits(snapshot)).toEqual([]);
    expect(editLog.listLostDeletions(snapshot)).toEqual([]);
    for (const device of devices) {
      expect(await takeSnapshot(device)).toEqual(snapshot);
      await expectExactlyReferencedImages(device);
      await expectNothingLeftToTransfer(device);
    }
  });
  await fc.assert(property, { seed: 20270108, numRuns: 500, endOnFailure: true });
}, 600_000);
