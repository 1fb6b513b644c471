import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from './storage';

/** A zustand store whose whole state is one stored value. */
export interface PersistedValue<T> extends Omit<StoreApi<T>, 'setState'> {
  setValue(value: T): void;
  /** The key that holds the value. */
  key: string;
  /** True when the stored value was invalid at launch and the default stands in for it. */
  wasUnreadable: boolean;
}

interface PersistedValueOptions<T> {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

/** An invalid value is never overwritten: its successor goes to the same key with a `~` added. */
export async function loadPersistedValue<T>(
  storage: Storage,
  { key, schema, defaultValue }: PersistedValueOptions<T>,
  isSuccessorKey = false,
): Promise<PersistedValue<T>> {
  const result = await storage.readValue(key, schema);
  if (result.status === 'invalid') {
    return loadPersistedValue(storage, { key: `${key}~`, schema, defaultValue }, true);
  }
  const { setState, ...store } = createStore<T>(() =>
    result.status === 'valid' ? result.value : defaultValue,
  );
  return {
    ...store,
    key,
    wasUnreadable: isSuccessorKey && result.status === 'missing',
    setValue(value) {
      storage.queueWrite(key, value);
      setState(value, true);
    },
  };
}
