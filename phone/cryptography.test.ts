import { createDecipheriv } from 'node:crypto';

import { cryptography } from './cryptography';

// expo-crypto's own WebCrypto module has the same interface as its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  require('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
const aesModule = require('expo-crypto/build/aes/ExpoCryptoAES').default;

const PLAINTEXT = '{"merchant":"Café 🥐","note":"£4.20"}';

async function createCipher() {
  return cryptography.createCipher(await cryptography.generateKey());
}

test('a generated key has 256 bits', async () => {
  expect(Buffer.from(await cryptography.generateKey(), 'base64')).toHaveLength(32);
});

test('decrypt returns the text that was encrypted', async () => {
  const cipher = await createCipher();

  expect(await cipher.decrypt(await cipher.encrypt(PLAINTEXT))).toBe(PLAINTEXT);
});

test('ciphertext is standard AES-256-GCM: the IV, the data, then the tag', async () => {
  const key = await cryptography.generateKey();
  const cipher = await cryptography.createCipher(key);

  const bytes = Buffer.from(await cipher.encrypt(PLAINTEXT), 'base64');

  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key, 'base64'),
    bytes.subarray(0, 12),
  );
  decipher.setAuthTag(bytes.subarray(-16));
  const decrypted = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
  expect(decrypted.toString()).toBe(PLAINTEXT);
});

test('decrypt drops the zero bytes that Android appends', async () => {
  const cipher = await createCipher();
  const paddedBytes = new TextEncoder().encode(`${PLAINTEXT}\0\0\0`);
  jest.spyOn(aesModule, 'decryptAsync').mockResolvedValueOnce(paddedBytes);

  expect(await cipher.decrypt(await cipher.encrypt(PLAINTEXT))).toBe(PLAINTEXT);
});

test('decrypt rejects ciphertext from another key', async () => {
  const [cipher, otherCipher] = [await createCipher(), await createCipher()];
  const ciphertext = await otherCipher.encrypt(PLAINTEXT);

  await expect(cipher.decrypt(ciphertext)).rejects.toMatchObject({ name: 'OperationError' });
});
