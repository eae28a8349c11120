import type { Cipher, KeyValueStorage } from '@/device/storage';

import { yieldIfBusy } from './scheduling';

const STORAGE_FORMAT_VERSION = 1;

// Android cannot read back a value of about 2 MB or more.
const MAX_VALUE_LENGTH = 500_000;

// Neither character is in base64, nor in a name.
const PARTS_MARKER = '*';
const PART_SEPARATOR = '#';

interface Envelope {
  version: number;
  value: unknown;
}

function getKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

function isPartKey(key: string): boolean {
  return key.includes(PART_SEPARATOR);
}

function getValueKey(key: string): string {
  return isPartKey(key) ? key.slice(0, key.indexOf(PART_SEPARATOR)) : key;
}

async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

export async function removeUserValues(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await listUserKeys(storage, userId);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export interface EncryptedStorageParts {
  storage: KeyValueStorage;
  cipher: Cipher;
  userId: string;
  createId(): string;
}

/**
 * One user's JSON values: versioned, encrypted, and each replaced atomically. A large value is
 * stored in parts under new keys, and its own key, written last, lists them.
 */
export class EncryptedStorage {
  private readonly prefix: string;
  private isClosed = false;

  private constructor(
    private readonly parts: EncryptedStorageParts,
    private readonly keys: Set<string>,
  ) {
    this.prefix = getKeyPrefix(parts.userId);
  }

  static async open(parts: EncryptedStorageParts): Promise<EncryptedStorage> {
    return new EncryptedStorage(parts, new Set(await listUserKeys(parts.storage, parts.userId)));
  }

  /** Makes later writes fail, so that work still in flight leaves nothing after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  listNames(namePrefix: string): string[] {
    return [...this.keys]
      .filter((key) => key.startsWith(this.prefix + namePrefix) && !isPartKey(key))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Returns null if the value is missing or damaged. Rejects if the disk itself fails. */
  async readValue<Value>(name: string): Promise<Value | null> {
    let ciphertext = await this.readJoined([this.prefix + name]);
    if (ciphertext.startsWith(PARTS_MARKER)) {
      ciphertext = await this.readJoined(ciphertext.split(PARTS_MARKER).slice(1));
    }
    const plaintext = await this.parts.cipher.decrypt(ciphertext).catch(() => null);
    if (plaintext === null) return null;
    const { version, value } = JSON.parse(plaintext) as Envelope;
    if (version !== STORAGE_FORMAT_VERSION) {
      throw new Error(`"${name}" has format version ${version}, not ${STORAGE_FORMAT_VERSION}`);
    }
    return value as Value;
  }

  writeValue(name: string, value: unknown): Promise<void> {
    return this.writeValues([[name, value]]);
  }

  /** A failure may leave any subset of the values written. Writes to one name must not overlap. */
  async writeValues(values: readonly [name: string, value: unknown][]): Promise<void> {
    const oldPartKeys = this.listKeys(values.map(([name]) => name)).filter(isPartKey);
    const entries: [string, string][] = [];
    for (const [name, value] of values) {
      await yieldIfBusy();
      const key = this.prefix + name;
      const envelope: Envelope = { version: STORAGE_FORMAT_VERSION, value };
      const ciphertext = await this.parts.cipher.encrypt(JSON.stringify(envelope));
      const isLarge = ciphertext.length > MAX_VALUE_LENGTH;
      entries.push([key, isLarge ? await this.writeParts(key, ciphertext) : ciphertext]);
    }
    await this.setEntries(entries);
    await this.removeKeys(oldPartKeys);
  }

  removeValues(names: readonly string[]): Promise<void> {
    return this.removeKeys(this.listKeys(names));
  }

  /** The stored keys of the values `names`, and of their parts. */
  private listKeys(names: readonly string[]): string[] {
    const valueKeys = new Set(names.map((name) => this.prefix + name));
    return [...this.keys].filter((key) => valueKeys.has(getValueKey(key)));
  }

  private async readJoined(keys: string[]): Promise<string> {
    const values = new Map(await this.parts.storage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? '').join('');
  }

  /** Returns the list of part keys, to be stored under `key`. */
  private async writeParts(key: string, ciphertext: string): Promise<string> {
    const writeId = this.parts.createId();
    let partList = '';
    for (let offset = 0; offset < ciphertext.length; offset += MAX_VALUE_LENGTH) {
      const partKey = [key, writeId, offset].join(PART_SEPARATOR);
      await this.setEntries([[partKey, ciphertext.slice(offset, offset + MAX_VALUE_LENGTH)]]);
      partList += PARTS_MARKER + partKey;
    }
    return partList;
  }

  private async setEntries(entries: [key: string, text: string][]): Promise<void> {
    this.assertOpen();
    // Recorded first, so that a removal also finds what a failed write has left.
    for (const [key] of entries) this.keys.add(key);
    await this.parts.storage.multiSet(entries);
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    this.assertOpen();
    await this.parts.storage.multiRemove(keys);
    for (const key of keys) this.keys.delete(key);
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('EncryptedStorage is closed');
  }
}
