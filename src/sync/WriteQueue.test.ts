import { openEncryptedStorage } from '../../test/support/encryptedStorage';
import { MemoryStorage } from '../../test/support/memoryDevice';
import { WriteQueue } from './WriteQueue';

let disk;

beforeEach(() => {
  disk = new MemoryStorage();
});

function buildEntry(id, job?) {
  return { id, label: id, writes: [], minorDigits: 2, job };
}

async function openQueue(confirmedEntryIds = []) {
  disk.failAfterWrites(Infinity);
  const queue = new WriteQueue(await openEncryptedStorage(disk));
  await queue.loadEntries(confirmedEntryIds);
  return queue;
}

function listIds(queue) {
  return queue.entries.map(({ id }) => id);
}

test('entries keep their order across restarts', async () => {
  await (await openQueue()).appendEntries([buildEntry('z'), buildEntry('a')]);
  await (await openQueue()).appendEntries([buildEntry('m')]);
  disk = new MemoryStorage(new Map([...disk.values].sort()));
  expect(listIds(await openQueue())).toEqual(['z', 'a', 'm']);
});

test('an entry that could not be stored is not queued', async () => {
  const queue = await openQueue();
  disk.failAfterWrites(0);
  await expect(queue.appendEntries([buildEntry('a')])).rejects.toThrow('full');
  expect(queue.entries).toEqual([]);
});

test('a confirmed entry that a crash left on disk is dropped', async () => {
  await (await openQueue()).appendEntries([buildEntry('a'), buildEntry('b')]);
  expect(listIds(await openQueue(['a']))).toEqual(['b']);
});

test('a damaged entry is reported, not silently dropped', async () => {
  await (await openQueue()).appendEntries([buildEntry('a')]);
  const [key] = disk.values.keys();
  disk.values.set(key, 'damaged');
  expect((await openQueue()).entries).toMatchObject([{ rejection: { code: 'unreadable' } }]);
});

describe('a job', () => {
  const job = { lastEntryId: 'c' };
  const entries = ['a', 'b', 'c'].map((id) => buildEntry(id, job));

  test('is dropped whole if a crash cut off its storing', async () => {
    const queue = await openQueue();
    disk.failAfterWrites(2);
    await expect(queue.appendEntries(entries)).rejects.toThrow();
    expect(listIds(await openQueue())).toEqual([]);
  });

  test('resumes after its first entries were confirmed', async () => {
    const queue = await openQueue();
    await queue.appendEntries(entries);
    await queue.removeEntries(['a']);
    expect(listIds(await openQueue())).toEqual(['b', 'c']);
  });
});
