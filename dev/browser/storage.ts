import { createStore, delMany, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/storage';

// AsyncStorage uses localStorage in a browser, which holds only 5 MB.
const store = createStore('waypurse-values', 'values');

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, store),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
