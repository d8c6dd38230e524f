import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/storage';

/** Browsers cap AsyncStorage's localStorage at 5 MB, which a large farm outgrows. */
export function createIndexedStorage(name: string): KeyValueStorage {
  const store = createStore(`pipday-${name}`, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(wanted) {
      const values = await getMany<string | undefined>([...wanted], store);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) =>
      setMany(
        pairs.map(([key, value]) => [key, value]),
        store,
      ),
    multiRemove: (unwanted) => delMany([...unwanted], store),
  };
}
