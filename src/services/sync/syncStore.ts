import type { SignInResult } from '../cloud/cloudFiles';
import type { SyncRecord, UnreadableReason } from './syncRecord';

export type SyncStoreStatus = 'ready' | 'offline' | 'signedOut';

/**
 * The ids of the versions received so far, by record key. It holds no time, so neither a clock nor
 * the order of arrival can hide a version. A key is absent when no received version is stored.
 */
export type SyncCursor = ReadonlyMap<string, string[]>;

/** `downloading`: the file is listed, but its content has not reached this device. */
export type SkipReason = UnreadableReason | 'downloading';

export interface PullPage {
  /** The new versions of each key. One key's versions are never split across pages. */
  recordsByKey: Map<string, SyncRecord[]>;
  /** One entry per skipped version. The cursor omits these, so the next pull tries them again. */
  skipReasons: SkipReason[];
  /** Covers this page and the earlier ones. */
  cursor: SyncCursor;
  pullNextPage: (() => Promise<PullPage>) | null;
}

export interface CloudImage {
  /** The path that records refer to. */
  path: string;
  /** The device that pushed this copy. */
  deviceId: string;
}

export interface SyncImageStore {
  /** Lists every device's complete images below a local `directory`. */
  listImages(directory: string): Promise<CloudImage[]>;
  /** Uploads local files, which all lie in `directory`. */
  pushImages(directory: string, paths: string[]): Promise<void>;
  /** Stores the image locally at its `path`. Resolves with false when it is not available yet. */
  pullImage(image: CloudImage): Promise<boolean>;
  /** Deletes this device's copy from the cloud. */
  deleteImage(path: string): Promise<void>;
}

/** One device's connection to the user's cloud. Call `getStatus` first: it also authorizes. */
export interface SyncStore extends SyncImageStore {
  getStatus(): Promise<SyncStoreStatus>;
  pullRecords(since: SyncCursor): Promise<PullPage>;
  /**
   * Adds a version, then deletes this device's versions among those that `since` lists for the key,
   * which `record` must therefore contain. Resolves with the key's new entry in the cursor.
   */
  pushRecord(record: SyncRecord, since?: SyncCursor): Promise<string[]>;
}

export interface CloudSync {
  providerName: 'iCloud' | 'Google Drive';
  signIn(): Promise<SignInResult>;
  /** The store sends no request after `signal` is aborted. */
  openStore(deviceId: string, signal: AbortSignal): Promise<SyncStore>;
}
