import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { storedInspectionSchema, type StoredInspection } from '@/domain/inspection';
import {
  createIndexEntry,
  indexEntrySchema,
  type IndexEntry,
  type InspectionSummary,
} from '@/domain/inspectionSummary';
import { compareStrings } from '@/domain/record';

import type { RecordKeys } from './persistence/recordKeys';
import type { Storage } from './persistence/storage';

export interface InspectionIndexState {
  /** Includes deleted inspections. */
  entries: IndexEntry[];
  /** Newest first. */
  summaries: InspectionSummary[];
  /** Inspections whose stored value could not be read. Nothing writes to them. */
  unreadableIds: string[];
}

/** The derived data that the list reads, so that launch does not parse every inspection. */
export interface InspectionIndex {
  state: StoreApi<InspectionIndexState>;
  /** Call before writing `inspection`, so that the next launch repairs an entry left stale. */
  markStale(inspection: StoredInspection): void;
  markUnreadable(id: string): void;
  /** Call after every successful read, since the failure of an earlier one may have been transient. */
  markReadable(inspection: StoredInspection): void;
  /** Updates `state` at once, then stores the entries that changed. */
  saveIndex(): Promise<void>;
}

const shardSchema = z.array(indexEntrySchema);

/** Shards keep each value far below Android's 2 MB limit, and each index write small. */
function getShardName(id: string): string {
  return id.charAt(0);
}

function compareNewestFirst(left: InspectionSummary, right: InspectionSummary): number {
  return compareStrings(right.date, left.date) || compareStrings(right.createdAt, left.createdAt);
}

async function readEntries(storage: Storage, keys: RecordKeys, ids: string[]) {
  const shardKeys = Array.from(new Set(ids.map(getShardName)), (n) => keys.indexShardPrefix + n);
  const shards = await Promise.all(shardKeys.map((key) => storage.readValue(key, shardSchema)));
  const storedIds = new Set(ids);
  const entries = shards.flatMap((shard) => (shard.status === 'valid' ? shard.value : []));
  return new Map(entries.filter(({ id }) => storedIds.has(id)).map((entry) => [entry.id, entry]));
}

async function readStaleIds(storage: Storage, keys: RecordKeys, ids: string[]) {
  const stored = await storage.readValue(keys.staleIndexIds, z.array(z.string()));
  if (stored.status === 'invalid') return new Set(ids);
  return new Set(stored.status === 'valid' ? stored.value : []);
}

/** `onRepair` gets each inspection whose entry was stale or missing, as after termination. */
export async function loadInspectionIndex(
  storage: Storage,
  keys: RecordKeys,
  storedIds: string[],
  onRepair?: (inspection: StoredInspection) => void,
): Promise<InspectionIndex> {
  const entriesById = await readEntries(storage, keys, storedIds);
  const state = createStore<InspectionIndexState>(() => ({
    entries: [],
    summaries: [],
    unreadableIds: [],
  }));
  const changedInspections = new Map<string, StoredInspection>();
  const changedShardNames = new Set<string>();
  const staleIds = await readStaleIds(storage, keys, storedIds);
  let saveCount = 0;

  function setEntry(inspection: StoredInspection): void {
    entriesById.set(inspection.id, createIndexEntry(inspection));
    changedShardNames.add(getShardName(inspection.id));
  }

  function markUnreadable(id: string): void {
    state.setState(({ unreadableIds }) => ({
      unreadableIds: Array.from(new Set([...unreadableIds, id])),
    }));
  }

  function publishEntries(): void {
    const entries = Array.from(entriesById.values());
    const summaries = entries.flatMap((entry) => entry.summary ?? []).sort(compareNewestFirst);
    state.setState({ entries, summaries });
  }

  async function writeChangedShards(): Promise<void> {
    if (changedShardNames.size === 0) return;
    for (const name of changedShardNames) {
      const shard = state.getState().entries.filter(({ id }) => getShardName(id) === name);
      storage.queueWrite(keys.indexShardPrefix + name, shard);
    }
    changedShardNames.clear();
    saveCount += 1;
    const saveNumber = saveCount;
    // The shards of a save that started meanwhile may not be stored yet. That save clears the ids.
    if (!(await storage.flushWrites()) || saveNumber !== saveCount) return;
    const { unreadableIds } = state.getState();
    for (const id of staleIds) {
      if (!changedInspections.has(id) && !unreadableIds.includes(id)) staleIds.delete(id);
    }
    storage.queueWrite(keys.staleIndexIds, Array.from(staleIds));
  }

  async function repairEntries(): Promise<void> {
    const needsRepair = (id: string) => staleIds.has(id) || !entriesById.has(id);
    for (const id of storedIds.filter(needsRepair)) {
      const result = await storage
        .readValue(keys.inspectionPrefix + id, storedInspectionSchema)
        .catch(() => null);
      if (result?.status === 'valid') {
        setEntry(result.value);
        onRepair?.(result.value);
      } else {
        markUnreadable(id);
      }
    }
  }

  await repairEntries();
  publishEntries();
  await writeChangedShards();

  return {
    state,
    markUnreadable,
    markReadable(inspection) {
      const { unreadableIds } = state.getState();
      if (!unreadableIds.includes(inspection.id)) return;
      state.setState({ unreadableIds: unreadableIds.filter((id) => id !== inspection.id) });
      setEntry(inspection);
      publishEntries();
      void writeChangedShards();
    },
    markStale(inspection) {
      changedInspections.set(inspection.id, inspection);
      if (staleIds.has(inspection.id)) return;
      staleIds.add(inspection.id);
      storage.queueWrite(keys.staleIndexIds, Array.from(staleIds));
    },
    async saveIndex() {
      if (changedInspections.size === 0) return;
      changedInspections.forEach(setEntry);
      changedInspections.clear();
      publishEntries();
      await writeChangedShards();
    },
  };
}
