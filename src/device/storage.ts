/** The part of AsyncStorage's interface that the app uses. Only the write of one key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/**
 * The keychain. Keys match `[\w.-]+` and values stay under 2 KB. A read that rejects means
 * "try later"; only null means that the value is absent.
 */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/** AES-256-GCM under one key. Ciphertext is base64 of the 12-byte IV, the data and the 16-byte tag. */
export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects if `ciphertext` is damaged or was encrypted under another key. */
  decrypt(ciphertext: string): Promise<string>;
}

export interface Cryptography {
  /** A random, lower-case UUID. */
  createId(): string;
  /** A new AES-256 key, as base64. */
  generateKey(): Promise<string>;
  createCipher(key: string): Promise<Cipher>;
}
