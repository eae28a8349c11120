import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Connectivity } from '@/device/device';
import type { Cryptography, KeyValueStorage, SecretStorage } from '@/device/storage';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export class MemoryStorage implements KeyValueStorage {
  /** Called before each key is written or removed. Throw from it to fail that write. */
  beforeWrite: (key: string, operation: 'set' | 'remove') => void = () => {};

  constructor(readonly values = new Map<string, string>()) {}

  /** Lets `writeCount` more writes succeed, then fails every write, as a crash or full disk does. */
  failAfterWrites(writeCount: number, onFailure = () => {}) {
    let remaining = writeCount;
    this.beforeWrite = () => {
      if (remaining-- > 0) return;
      onFailure();
      throw new Error('The disk is full');
    };
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    this.beforeWrite(key, 'set');
    this.values.set(key, value);
  }

  async multiSet(entries: [string, string][]) {
    if (entries.length === 0) throw new Error('AsyncStorage refuses a multiSet without entries');
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.beforeWrite(key, 'remove');
      this.values.delete(key);
    }
  }
}

export class MemorySecrets implements SecretStorage {
  constructor(readonly values = new Map<string, string>()) {}

  async getSecret(key: string) {
    return this.values.get(key) ?? null;
  }

  async setSecret(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure-store key "${key}"`);
    if (Buffer.byteLength(value) > 2048) throw new Error(`The value of "${key}" exceeds 2 KB`);
    this.values.set(key, value);
  }

  async removeSecret(key: string) {
    this.values.delete(key);
  }
}

class MemoryConnectivity implements Connectivity {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitChange(isConnected: boolean) {
    for (const listener of this.listeners) listener(isConnected);
  }
}

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('base64'),
  async createCipher(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async encrypt(plaintext) {
        const iv = randomBytes(IV_BYTES);
        const cipher = createCipheriv('aes-256-gcm', key, iv);
        const parts = [iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTES));
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        const data = bytes.subarray(IV_BYTES, -TAG_BYTES);
        return Buffer.concat([decipher.update(data), decipher.final()]).toString('utf8');
      },
    };
  },
};

/** The parts of a Device that hold data, in memory. */
export function createMemoryDevice() {
  return {
    storage: new MemoryStorage(),
    secrets: new MemorySecrets(),
    cryptography: nodeCryptography,
    connectivity: new MemoryConnectivity(),
  };
}
