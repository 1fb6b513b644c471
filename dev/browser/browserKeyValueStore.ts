import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/keyValue/keyValueStore';

// AsyncStorage's web build uses localStorage, whose 5 MB quota is too small for the sample sets.
const database = createStore('tankside-values', 'values');

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  removeItem: (key) => del(key, database),
  multiRemove: (keysToRemove) => delMany([...keysToRemove], database),
  getAllKeys: () => keys<string>(database),
};
