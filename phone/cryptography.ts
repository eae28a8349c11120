import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Cryptography } from '@/device/storage';

/** The 12-byte IV is exactly the first 16 base64 characters. */
const ENCODED_IV_LENGTH = 16;

async function createCipher(encodedKey: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(encodedKey, 'base64');
  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      // On Android, `fromParts` accepts base64 and `fromCombined` does not.
      const sealedData = AESSealedData.fromParts(
        ciphertext.slice(0, ENCODED_IV_LENGTH),
        ciphertext.slice(ENCODED_IV_LENGTH),
      );
      const bytes = await aesDecryptAsync(sealedData, key);
      // Android returns its whole output buffer, which can end in extra zero bytes.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return new TextDecoder().decode(bytes.subarray(0, byteCount));
    },
  };
}

export const cryptography: Cryptography = {
  createId: randomUUID,
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  createCipher,
};
