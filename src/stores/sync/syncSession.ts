import type { Profile, SavedNote } from '@/domain/profile';
import type { FileStore } from '@/services/files/fileStore';
import type { SyncStore } from '@/services/sync/syncStore';

import type { CodePackStore } from '../codePackStore';
import type { InspectionIndex } from '../inspectionIndex';
import type { InspectionStore } from '../inspectionStore';
import type { PersistedValue } from '../persistence/persistedValue';
import type { Storage } from '../persistence/storage';
import type { SyncProgress } from './syncProgress';

export interface RecordStores {
  storage: Storage;
  index: InspectionIndex;
  inspections: InspectionStore;
  codePacks: CodePackStore;
  profile: PersistedValue<Profile | null>;
  savedNotes: PersistedValue<SavedNote[]>;
}

/** What the steps of one sync run share. */
export interface SyncSession {
  stores: RecordStores;
  files: FileStore;
  syncStore: SyncStore;
  deviceId: string;
  /** A working copy, which the steps mutate. */
  progress: SyncProgress;
  /** Stores `progress`, but only after the records that it covers. */
  saveProgress(): Promise<void>;
}
