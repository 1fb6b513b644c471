import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

import { encodeStoredValue, readStoredValue, type ReadResult } from './storedValue';

export interface StorageState {
  /** True from a failed write until every queued write has succeeded. */
  hasWriteFailed: boolean;
}

/** Versioned values over a key-value store, with an ordered write queue that survives failures. */
export interface Storage {
  state: StoreApi<StorageState>;
  /** Reads the queued value when there is one. */
  readValue<T>(key: string, schema: z.ZodType<T>): Promise<ReadResult<T>>;
  /** Bypasses the queue: rejects when the write fails, and is not retried. */
  writeValue(key: string, value: unknown): Promise<void>;
  /** Starts writing at once. While a write is in progress, only the latest value of a key waits. */
  queueWrite(key: string, value: unknown): void;
  /** Runs `cleanup` once the queue is empty, so that a file outlives the record that names it. */
  queueCleanup(cleanup: () => Promise<void>): void;
  /** Retries a failed write. Resolves with whether everything queued is now stored. */
  flushWrites(): Promise<boolean>;
}

export function createStorage(keyValueStore: KeyValueStore): Storage {
  const state = createStore<StorageState>(() => ({ hasWriteFailed: false }));
  const queuedValues = new Map<string, unknown>();
  const cleanups: (() => Promise<void>)[] = [];
  let lastFlush = Promise.resolve(true);

  async function writeQueuedValues(): Promise<void> {
    // A Map iterator also visits keys that are added while it runs.
    for (const key of queuedValues.keys()) {
      let writtenValue: unknown;
      do {
        writtenValue = queuedValues.get(key);
        await keyValueStore.setItem(key, encodeStoredValue(writtenValue));
      } while (queuedValues.get(key) !== writtenValue);
      queuedValues.delete(key);
    }
  }

  async function drainQueue(): Promise<boolean> {
    const dueCleanups = cleanups.splice(0);
    try {
      await writeQueuedValues();
    } catch {
      cleanups.push(...dueCleanups);
      state.setState({ hasWriteFailed: true });
      return false;
    }
    state.setState({ hasWriteFailed: false });
    // A failed cleanup leaves an unused file, which loses nothing.
    await Promise.allSettled(dueCleanups.map((cleanup) => cleanup()));
    return true;
  }

  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(drainQueue);
    return lastFlush;
  }

  return {
    state,
    flushWrites,
    writeValue: (key, value) => keyValueStore.setItem(key, encodeStoredValue(value)),
    async readValue(key, schema) {
      if (!queuedValues.has(key)) return readStoredValue(keyValueStore, key, schema);
      return { status: 'valid', value: schema.parse(queuedValues.get(key)) };
    },
    queueWrite(key, value) {
      queuedValues.set(key, value);
      void flushWrites();
    },
    queueCleanup(cleanup) {
      cleanups.push(cleanup);
      void flushWrites();
    },
  };
}
