import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { timestampSchema } from '@/domain/record';
import type { SignInResult } from '@/services/cloud/cloudFiles';
import type { Services } from '@/services/services';
import { shortenUuid } from '@/services/sync/shortenUuid';
import { getSyncFailure, SyncError, type SyncFailure } from '@/services/sync/syncError';

import { loadPersistedValue } from '../persistence/persistedValue';
import { loadRecordKeys, type RecordKeys } from '../persistence/recordKeys';
import { listPendingKeys } from './localRecords';
import { EMPTY_REPORT, runSync, type SyncReport } from './runSync';
import {
  deserializeProgress,
  EMPTY_PROGRESS,
  serializeProgress,
  storedProgressSchema,
  type SyncProgress,
} from './syncProgress';
import type { RecordStores } from './syncSession';

/**
 * Outside the record set, so that a device can still delete its cloud files after a restore. Null
 * until the first run. A device backup can give two devices the same id.
 */
const DEVICE_ID_KEY = 'sync-device-id';

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  lastSyncAt: timestampSchema.nullable(),
});

export interface SyncState extends SyncReport {
  isEnabled: boolean;
  isSyncing: boolean;
  lastSyncAt: string | null;
  /** Inspections, the profile and the saved notes count as one each. */
  pendingCount: number;
  /** Why the last run stopped early. */
  failure: SyncFailure | null;
}

export interface SyncController {
  state: StoreApi<SyncState>;
  /** Signs in, and on success turns sync on and starts a run. */
  enableSync(): Promise<SignInResult>;
  /** Stops a run. The cloud's files and the queue stay. */
  disableSync(): void;
  /** Resolves once a run that began after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Stops a run and holds sync off during `task`, and for good if `task` switches the record set. */
  runPaused<T>(task: () => Promise<T>): Promise<T>;
}

export async function loadSyncController(
  stores: RecordStores,
  keys: RecordKeys,
  { cloudSync, files, createId }: Pick<Services, 'cloudSync' | 'files' | 'createId'>,
): Promise<SyncController> {
  const { storage, index } = stores;
  const [storedDeviceId, settings, storedProgress] = await Promise.all([
    loadPersistedValue(storage, {
      key: DEVICE_ID_KEY,
      schema: z.string().nullable(),
      defaultValue: null,
    }),
    loadPersistedValue(storage, {
      key: keys.syncSettings,
      schema: settingsSchema,
      defaultValue: { isEnabled: false, lastSyncAt: null },
    }),
    loadPersistedValue(storage, {
      key: keys.syncProgress,
      schema: storedProgressSchema,
      defaultValue: EMPTY_PROGRESS,
    }),
  ]);

  function deriveState() {
    const { isEnabled, lastSyncAt } = settings.getState();
    if (!isEnabled) return { isEnabled, lastSyncAt, pendingCount: 0 };
    const pendingKeys = listPendingKeys(stores, deserializeProgress(storedProgress.getState()));
    return { isEnabled, lastSyncAt, pendingCount: pendingKeys.length };
  }

  const state = createStore<SyncState>(() => ({
    ...deriveState(),
    ...EMPTY_REPORT,
    isSyncing: false,
    failure: null,
  }));
  for (const source of [settings, storedProgress, index.state, stores.profile, stores.savedNotes]) {
    source.subscribe(() => state.setState(deriveState()));
  }

  let abortController = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let pauseCount = 0;

  async function saveProgress(progress: SyncProgress): Promise<void> {
    await index.saveIndex();
    if (!(await storage.flushWrites())) throw new SyncError('deviceFull');
    storedProgress.setValue(serializeProgress(progress));
  }

  async function performRun(): Promise<void> {
    isRunQueued = false;
    if (!settings.getState().isEnabled || pauseCount > 0) return;
    const deviceId = storedDeviceId.getState() ?? shortenUuid(createId());
    if (storedDeviceId.getState() === null) storedDeviceId.setValue(deviceId);
    abortController = new AbortController();
    const { signal } = abortController;
    const progress = deserializeProgress(storedProgress.getState());
    state.setState({ isSyncing: true });
    try {
      const syncStore = await cloudSync.openStore(deviceId, signal);
      const session = { stores, files, syncStore, deviceId, progress };
      const report = await runSync({ ...session, saveProgress: () => saveProgress(progress) });
      settings.setValue({ ...settings.getState(), lastSyncAt: new Date().toISOString() });
      state.setState({ ...report, isSyncing: false, failure: null });
    } catch (error) {
      state.setState({ isSyncing: false, failure: signal.aborted ? null : getSyncFailure(error) });
    }
  }

  function syncNow(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(performRun);
    isRunQueued = true;
    return lastRun;
  }

  return {
    state,
    syncNow,

    async enableSync() {
      const result = await cloudSync.signIn().catch(() => 'unavailable' as const);
      if (result !== 'signedIn') return result;
      settings.setValue({ ...settings.getState(), isEnabled: true });
      void syncNow();
      return result;
    },

    disableSync() {
      abortController.abort();
      settings.setValue({ ...settings.getState(), isEnabled: false });
      state.setState({ ...EMPTY_REPORT, failure: null });
    },

    async runPaused(task) {
      pauseCount += 1;
      abortController.abort();
      try {
        await lastRun;
        await storage.flushWrites();
        return await task();
      } finally {
        const activeKeys = await loadRecordKeys(storage).catch(() => null);
        if (activeKeys?.prefix === keys.prefix) pauseCount -= 1;
        void syncNow();
      }
    },
  };
}
