import { EncryptedStorage } from '@/sync/EncryptedStorage';

import { nodeCryptography } from './memoryDevice';

const KEY = Buffer.alloc(32, 1).toString('base64');

/** Opens `storage` as the app does at start. */
export async function openEncryptedStorage(storage, userId = 'user') {
  const cipher = await nodeCryptography.createCipher(KEY);
  return EncryptedStorage.open({ storage, cipher, userId, createId: nodeCryptography.createId });
}
