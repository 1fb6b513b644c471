import { z } from 'zod';

import {
  listProfileImagePaths,
  profileSchema,
  savedNoteSchema,
  type Profile,
  type SavedNote,
} from '@/domain/profile';
import { timestampSchema } from '@/domain/record';
import type { PrintImageCache } from '@/services/report/encodeReportImages';
import type { Services } from '@/services/services';

import {
  CODE_PACK_KEY_PREFIX,
  DEFAULT_CODE_PACK_ID,
  loadCodePackStore,
  type CodePackStore,
} from './codePackStore';
import { loadEntitlementStore, type EntitlementStore } from './entitlementStore';
import { queueImageCleanup, resumeFileCleanup } from './fileCleanup';
import { loadInspectionIndex, type InspectionIndex } from './inspectionIndex';
import { createInspectionStore, type InspectionStore } from './inspectionStore';
import { listKeySuffixes } from './persistence/listKeySuffixes';
import { loadPersistedValue, type PersistedValue } from './persistence/persistedValue';
import { loadRecordKeys, type RecordKeys } from './persistence/recordKeys';
import { createStorage, type Storage } from './persistence/storage';
import { loadSyncController, type SyncController } from './sync/syncController';

const settingsSchema = z.object({
  defaultCodePackId: z.string(),
  lastBackupAt: timestampSchema.nullable(),
});
const photoTargetSchema = z.object({
  inspectionId: z.string(),
  itemId: z.string(),
  /** Chosen photos that are not imported yet. Empty while the camera is open. */
  uris: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export interface AppStores {
  storage: Storage;
  keys: RecordKeys;
  index: InspectionIndex;
  inspections: InspectionStore;
  codePacks: CodePackStore;
  entitlement: EntitlementStore;
  sync: SyncController;
  profile: PersistedValue<Profile | null>;
  savedNotes: PersistedValue<SavedNote[]>;
  settings: PersistedValue<Settings>;
  /** The item whose camera is open, for when Android terminates the app behind it. */
  photoTarget: PersistedValue<PhotoTarget | null>;
  /** Imports outlive their screen, so a restore waits for them. */
  runningPhotoImports: Set<Promise<unknown>>;
  /** Filled by the Report tab, and read when the PDF is generated. */
  printImageCache: PrintImageCache;
}

/** Rejects when storage cannot be read, so that the app never starts on empty state by mistake. */
export async function loadAppStores({
  keyValueStore,
  files,
  cloudSync,
  createId,
}: Pick<Services, 'keyValueStore' | 'files' | 'cloudSync' | 'createId'>): Promise<AppStores> {
  const storage = createStorage(keyValueStore);
  const [keys, storedKeys] = await Promise.all([
    loadRecordKeys(storage),
    keyValueStore.getAllKeys(),
  ]);

  const [index, codePacks, profile, savedNotes, settings, photoTarget] = await Promise.all([
    loadInspectionIndex(
      storage,
      keys,
      listKeySuffixes(storedKeys, keys.inspectionPrefix),
      (inspection) => resumeFileCleanup(storage, files, inspection),
    ),
    loadCodePackStore(storage, listKeySuffixes(storedKeys, CODE_PACK_KEY_PREFIX)),
    loadPersistedValue(storage, {
      key: keys.profile,
      schema: profileSchema.nullable(),
      defaultValue: null,
    }),
    loadPersistedValue(storage, {
      key: keys.savedNotes,
      schema: z.array(savedNoteSchema),
      defaultValue: [],
    }),
    loadPersistedValue(storage, {
      key: 'settings',
      schema: settingsSchema,
      defaultValue: { defaultCodePackId: DEFAULT_CODE_PACK_ID, lastBackupAt: null },
    }),
    loadPersistedValue(storage, {
      key: 'photo-target',
      schema: photoTargetSchema.nullable(),
      defaultValue: null,
    }),
  ]);

  profile.subscribe((current, previous) =>
    queueImageCleanup(
      storage,
      files,
      listProfileImagePaths(previous),
      listProfileImagePaths(current),
    ),
  );

  const inspections = createInspectionStore({ storage, keys, files, index });
  const recordStores = { storage, index, inspections, codePacks, profile, savedNotes };

  return {
    ...recordStores,
    keys,
    sync: await loadSyncController(recordStores, keys, { cloudSync, files, createId }),
    entitlement: await loadEntitlementStore(storage),
    settings,
    photoTarget,
    runningPhotoImports: new Set(),
    printImageCache: new Map(),
  };
}
