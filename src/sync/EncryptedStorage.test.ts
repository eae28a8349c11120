import { openEncryptedStorage } from '../../test/support/encryptedStorage';
import { MemoryStorage } from '../../test/support/memoryDevice';

const LARGE_TEXT = 'x'.repeat(1_200_000);
let disk;
let storage;

beforeEach(async () => {
  disk = new MemoryStorage();
  storage = await openEncryptedStorage(disk);
});

test('a value is not readable on the disk', async () => {
  await storage.writeValue('note', 'Corner Bakery');
  const [stored] = disk.values.values();
  expect(Buffer.from(stored, 'base64').toString('latin1')).not.toContain('Bakery');
});

test('a large value is split so that no stored value passes 512 KB', async () => {
  await storage.writeValue('large', LARGE_TEXT);
  expect(Math.max(...[...disk.values.values()].map((value) => value.length))).toBeLessThan(
    512 * 1024,
  );
  expect(await storage.readValue('large')).toBe(LARGE_TEXT);
});

test('a large value keeps its old content if the write of a new one is cut off', async () => {
  await storage.writeValue('large', LARGE_TEXT);
  disk.failAfterWrites(2);
  await expect(storage.writeValue('large', 'y'.repeat(1_200_000))).rejects.toThrow();
  expect(await (await openEncryptedStorage(disk)).readValue('large')).toBe(LARGE_TEXT);
});

test('removing a large value removes its parts', async () => {
  await storage.writeValue('large', LARGE_TEXT);
  await storage.removeValues(['large']);
  expect(disk.values.size).toBe(0);
});

test('a damaged value reads as null', async () => {
  await storage.writeValue('note', 'text');
  const [[key, value]] = disk.values;
  disk.values.set(key, value.slice(4));
  expect(await storage.readValue('note')).toBeNull();
});

test('one user does not see another’s values', async () => {
  await storage.writeValue('note', 'text');
  expect((await openEncryptedStorage(disk, 'other')).listNames('')).toEqual([]);
});
