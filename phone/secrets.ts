import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from '@/device/storage';

// Readable while the phone is locked, so that a sync can finish, and never restored to another one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
