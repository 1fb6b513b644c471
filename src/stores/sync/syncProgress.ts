import { z } from 'zod';

import { timestampSchema } from '@/domain/record';

/** What this device knows of the cloud. Losing it costs a full pull and no data. */
export interface SyncProgress {
  cursor: Map<string, string[]>;
  /** By record key, the last local revision that a version in the cloud was known to contain. */
  syncedRevisions: Map<string, string>;
  /** The keys of pulled records whose images are still to be transferred. */
  imageQueue: Set<string>;
  /** This device's cloud images that no record refers to, by path. */
  unusedImages: Map<string, { key: string; unusedSince: string }>;
}

const createEntriesSchema = <Value extends z.ZodType>(valueSchema: Value) =>
  z.array(z.tuple([z.string(), valueSchema]));

export const storedProgressSchema = z.object({
  cursor: createEntriesSchema(z.array(z.string())),
  syncedRevisions: createEntriesSchema(z.string()),
  imageQueue: z.array(z.string()),
  unusedImages: createEntriesSchema(z.object({ key: z.string(), unusedSince: timestampSchema })),
});

type StoredProgress = z.infer<typeof storedProgressSchema>;

export const EMPTY_PROGRESS: StoredProgress = {
  cursor: [],
  syncedRevisions: [],
  imageQueue: [],
  unusedImages: [],
};

export function deserializeProgress(stored: StoredProgress): SyncProgress {
  return {
    cursor: new Map(stored.cursor),
    syncedRevisions: new Map(stored.syncedRevisions),
    imageQueue: new Set(stored.imageQueue),
    unusedImages: new Map(stored.unusedImages),
  };
}

export function serializeProgress(progress: SyncProgress): StoredProgress {
  return {
    cursor: Array.from(progress.cursor),
    syncedRevisions: Array.from(progress.syncedRevisions),
    imageQueue: Array.from(progress.imageQueue),
    unusedImages: Array.from(progress.unusedImages),
  };
}

/** A key that left the cursor has no version in the cloud, as after a change of account. */
export function isSynced(progress: SyncProgress, key: string, revision: string): boolean {
  return progress.cursor.has(key) && progress.syncedRevisions.get(key) === revision;
}
