import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  storedInspectionSchema,
  type Inspection,
  type StoredInspection,
} from '@/domain/inspection';
import { createDeletionMarker, listImagePaths } from '@/domain/inspectionEdits';
import type { FileStore } from '@/services/files/fileStore';

import { createTaskQueue } from './createTaskQueue';
import { deleteInspectionFiles, queueImageCleanup } from './fileCleanup';
import type { InspectionIndex } from './inspectionIndex';
import type { RecordKeys } from './persistence/recordKeys';
import type { Storage } from './persistence/storage';

export type InspectionEdit = (inspection: Inspection) => Inspection;

export class UnreadableInspectionError extends Error {
  constructor(id: string, options?: ErrorOptions) {
    super(`The stored value of inspection "${id}" is unreadable`, options);
  }
}

/** Every method that reads rejects with `UnreadableInspectionError` and then writes nothing. */
export interface InspectionStore {
  /** The inspections that a screen has open, by id. Null when there is no such inspection. */
  openInspections: StoreApi<Record<string, StoredInspection | null>>;
  openInspection(id: string): Promise<void>;
  /** Pair each call of `openInspection`, also a failed one, with one call of this. */
  closeInspection(id: string): void;
  readInspection(id: string): Promise<StoredInspection | null>;
  /** Applies synchronously to an open inspection. Does nothing to a deleted one. */
  editInspection(id: string, edit: InspectionEdit): Promise<void>;
  /** Reads, changes and queues the write as one step. The caller saves the index. */
  replaceInspection(
    id: string,
    replace: (current: StoredInspection | null) => StoredInspection | null,
  ): Promise<void>;
  addInspection(inspection: Inspection): Promise<void>;
  deleteInspection(id: string): Promise<void>;
}

interface Dependencies {
  storage: Storage;
  keys: RecordKeys;
  files: FileStore;
  index: InspectionIndex;
}

export function createInspectionStore({
  storage,
  keys,
  files,
  index,
}: Dependencies): InspectionStore {
  const openInspections = createStore<Record<string, StoredInspection | null>>(() => ({}));
  const openCounts = new Map<string, number>();
  const queueTask = createTaskQueue();

  async function readFromStorage(id: string): Promise<StoredInspection | null> {
    const result = await storage
      .readValue(keys.inspectionPrefix + id, storedInspectionSchema)
      .catch((cause: unknown) => ({ status: 'invalid' as const, cause }));
    if (result.status === 'valid') {
      index.markReadable(result.value);
      return result.value;
    }
    if (result.status === 'missing') return null;
    index.markUnreadable(id);
    throw new UnreadableInspectionError(id, { cause: result });
  }

  /** Tasks run one at a time, so that no write lands between a task's read and its own write. */
  function runWithInspection<T>(id: string, task: (current: StoredInspection | null) => T) {
    return queueTask(async () =>
      task(openInspections.getState()[id] ?? (await readFromStorage(id))),
    );
  }

  function writeInspection(previous: StoredInspection | null, next: StoredInspection | null): void {
    if (next === null || next === previous) return;
    index.markStale(next);
    storage.queueWrite(keys.inspectionPrefix + next.id, next);
    if (next.id in openInspections.getState()) openInspections.setState({ [next.id]: next });
    if (previous === null) return;
    if (next.deletedAt === null) {
      queueImageCleanup(storage, files, listImagePaths(previous), listImagePaths(next));
    } else {
      storage.queueCleanup(() => deleteInspectionFiles(files, next.id));
    }
  }

  const replaceInspection: InspectionStore['replaceInspection'] = (id, replace) =>
    runWithInspection(id, (current) => writeInspection(current, replace(current)));

  const replaceAndSaveIndex: InspectionStore['replaceInspection'] = async (id, replace) => {
    await replaceInspection(id, replace);
    await index.saveIndex();
  };

  return {
    openInspections,
    replaceInspection,
    readInspection: (id) => runWithInspection(id, (current) => current),
    addInspection: (inspection) => replaceAndSaveIndex(inspection.id, () => inspection),
    deleteInspection: (id) =>
      replaceAndSaveIndex(id, (current) => current && createDeletionMarker(current)),

    async editInspection(id, edit) {
      const applyEdit = (current: StoredInspection | null) =>
        current?.deletedAt === null ? edit(current) : current;
      const openInspection = openInspections.getState()[id];
      if (openInspection) writeInspection(openInspection, applyEdit(openInspection));
      else await replaceAndSaveIndex(id, applyEdit);
    },

    openInspection(id) {
      openCounts.set(id, (openCounts.get(id) ?? 0) + 1);
      return runWithInspection(id, (current) => {
        if (openCounts.get(id)) openInspections.setState({ [id]: current });
      });
    },

    closeInspection(id) {
      openCounts.set(id, (openCounts.get(id) ?? 1) - 1);
      if (openCounts.get(id)) return;
      const { [id]: closedInspection, ...otherInspections } = openInspections.getState();
      openInspections.setState(otherInspections, true);
      void index.saveIndex();
    },
  };
}
