import type { Cipher, Cryptography } from '@/device/storage';

const ALGORITHM = 'AES-GCM';
const IV_BYTES = 12;
const KEY_BYTES = 32;

async function createCipher(encodedKey: string): Promise<Cipher> {
  const key = await crypto.subtle.importKey(
    'raw',
    Uint8Array.fromBase64(encodedKey),
    ALGORITHM,
    false,
    ['encrypt', 'decrypt'],
  );
  return {
    async encrypt(plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const data = new TextEncoder().encode(plaintext);
      const encrypted = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, data);
      // 12 bytes encode without padding, so the two strings concatenate to valid base64.
      return iv.toBase64() + new Uint8Array(encrypted).toBase64();
    },
    async decrypt(ciphertext) {
      const bytes = Uint8Array.fromBase64(ciphertext);
      const parameters = { name: ALGORITHM, iv: bytes.subarray(0, IV_BYTES) };
      const data = await crypto.subtle.decrypt(parameters, key, bytes.subarray(IV_BYTES));
      return new TextDecoder().decode(data);
    },
  };
}

export const cryptography: Cryptography = {
  createId: () => crypto.randomUUID(),
  generateKey: async () => crypto.getRandomValues(new Uint8Array(KEY_BYTES)).toBase64(),
  createCipher,
};
