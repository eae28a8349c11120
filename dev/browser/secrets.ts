import { createStore, del, get, set } from 'idb-keyval';

import type { SecretStorage } from '@/device/storage';

// A browser has no keychain, so these values are not protected.
const store = createStore('waypurse-secrets', 'secrets');

export const secrets: SecretStorage = {
  getSecret: async (key) => (await get<string>(key, store)) ?? null,
  setSecret: (key, value) => set(key, value, store),
  removeSecret: (key) => del(key, store),
};
