import { randomUUID } from 'node:crypto';

import { listImagePaths } from '@/domain/inspectionEdits';
import { loadAppStores } from '@/stores/loadAppStores';

import { buildInspection } from '../../support/builders';
import { createMemoryFileStore } from '../../support/memoryFileStore';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore';
import {
  createCloudAccount,
  createSimulatedCloudSync,
  createTestNetwork,
} from '../../support/simulatedCloud';

/** The real stores and the real sync service on in-memory storage. Sync starts off. */
export async function createSyncDevice(
  account,
  { createId = randomUUID, values = new Map(), fileContents = new Map() } = {},
) {
  const files = createMemoryFileStore(fileContents);
  const network = createTestNetwork();
  const cloudSync = createSimulatedCloudSync({ files, network, account, createId });

  const device = {
    files,
    network,
    values,
    connection: cloudSync.connection,
    keyValueStore: null,
    stores: null,
    getState: () => device.stores.sync.state.getState(),
    syncNow: () => device.stores.sync.syncNow(),
    readInspection: (id) => device.stores.inspections.readInspection(id),
    deleteInspection: (id) => device.stores.inspections.deleteInspection(id),

    async launch() {
      await device.stores?.storage.flushWrites();
      device.keyValueStore = createMemoryKeyValueStore(values);
      const { keyValueStore } = device;
      device.stores = await loadAppStores({ keyValueStore, files, cloudSync, createId });
    },

    /** Until the next launch, as on a full disk or after the process has been terminated. */
    failWrites() {
      device.keyValueStore.setItem = () => Promise.reject(new Error('The write was not stored'));
    },

    async enableSync() {
      await device.stores.sync.enableSync();
      await device.syncNow();
    },

    /** Each new image gets a file that holds its own path. */
    async storeInspection(id, replace) {
      await device.stores.inspections.replaceInspection(id, (current) => {
        const next = replace(current);
        const knownPaths = current ? listImagePaths(current) : [];
        for (const path of next ? listImagePaths(next) : []) {
          if (!knownPaths.includes(path)) void files.writeText(path, path);
        }
        return next;
      });
      await device.stores.index.saveIndex();
    },

    addInspection: (inspection) => device.storeInspection(inspection.id, () => inspection),
    editInspection: (id, edit) =>
      device.storeInspection(id, (current) =>
        current?.deletedAt === null ? edit(current) : current,
      ),

    /** Returns the paths of the requests since the last call that match `operationPattern`. */
    takeRequests(operationPattern = /./) {
      const requests = cloudSync.connection.requests.splice(0);
      return requests
        .filter(({ operation }) => operationPattern.test(operation))
        .map((r) => r.path);
    },
  };
  await device.launch();
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.syncNow();
}

/** Two devices with sync on, which both hold `inspection`. */
export async function createSyncedPair(inspection = buildInspection()) {
  const account = createCloudAccount();
  const phone = await createSyncDevice(account);
  const tablet = await createSyncDevice(account);
  await phone.addInspection(inspection);
  await phone.enableSync();
  await tablet.enableSync();
  return { account, phone, tablet, inspection, id: inspection.id };
}

export function listCloudPaths(account, pattern) {
  return Array.from(account.contents.keys()).filter((path) => pattern.test(path));
}
