import { z } from 'zod';

import { loadPersistedValue } from '@/stores/persistence/persistedValue';
import { createStorage } from '@/stores/persistence/storage';

import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const OPTIONS = { key: 'greeting', schema: z.string(), defaultValue: 'default' };

function createTestStorage(entries = []) {
  const keyValueStore = createMemoryKeyValueStore(new Map(entries));
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  return { keyValueStore, setItem, storage: createStorage(keyValueStore) };
}

describe('write queue', () => {
  test('stores a value with its format version', async () => {
    const { storage, keyValueStore } = createTestStorage();
    storage.queueWrite('greeting', 'hello');
    await storage.flushWrites();
    expect(keyValueStore.values.get('greeting')).toBe('{"formatVersion":1,"value":"hello"}');
  });

  test('writes only the latest of a burst of values', async () => {
    const { storage, setItem } = createTestStorage();
    for (const text of ['h', 'he', 'hey']) storage.queueWrite('greeting', text);
    await storage.flushWrites();
    expect(setItem.mock.calls).toEqual([['greeting', '{"formatVersion":1,"value":"hey"}']]);
  });

  test('stores a value that was queued during the write of the previous one', async () => {
    const { storage, keyValueStore, setItem } = createTestStorage();
    setItem.mockImplementationOnce(async () => storage.queueWrite('greeting', 'second'));
    storage.queueWrite('greeting', 'first');
    await storage.flushWrites();
    expect(keyValueStore.values.get('greeting')).toContain('second');
  });

  test('reads a value whose write has failed', async () => {
    const { storage, setItem } = createTestStorage();
    setItem.mockRejectedValue(new Error('full'));
    storage.queueWrite('greeting', 'hello');
    expect(await storage.flushWrites()).toBe(false);
    expect(await storage.readValue('greeting', z.string())).toMatchObject({ value: 'hello' });
  });

  test('runs a cleanup only after the writes before it succeed', async () => {
    const { storage, setItem } = createTestStorage();
    const cleanup = jest.fn(async () => {});
    setItem.mockRejectedValue(new Error('full'));
    storage.queueWrite('greeting', 'hello');
    storage.queueCleanup(cleanup);
    await storage.flushWrites();
    expect(cleanup).not.toHaveBeenCalled();
    setItem.mockRestore();
    await storage.flushWrites();
    expect(cleanup).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['the wrong type', '{"formatVersion":1,"value":7}'],
  ['a newer format', '{"formatVersion":2,"value":"hello"}'],
])('a persisted value holding %s', (_name, storedText) => {
  test('is reported and gives the default', async () => {
    const { storage } = createTestStorage([['greeting', storedText]]);
    const greeting = await loadPersistedValue(storage, OPTIONS);
    expect([greeting.wasUnreadable, greeting.getState()]).toEqual([true, 'default']);
  });

  test('stays untouched while a new value is stored and read back', async () => {
    const { storage, keyValueStore } = createTestStorage([['greeting', storedText]]);
    (await loadPersistedValue(storage, OPTIONS)).setValue('new');
    await storage.flushWrites();
    const reloaded = await loadPersistedValue(createStorage(keyValueStore), OPTIONS);
    expect(reloaded.getState()).toBe('new');
    expect(keyValueStore.values.get('greeting')).toBe(storedText);
  });
});
