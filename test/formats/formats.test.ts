import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createHttpTransport } from '@/api/transport';
import { readLock } from '@/auth/storedLock';
import { downloadFile } from '@/files/fileApi';
import { Uploader } from '@/files/Uploader';

import { createTestDatabase } from '../server/testDatabase';
import { readBackupZip } from '../support/backup';
import { MemorySecrets, MemoryStorage } from '../support/memoryDevice';
import { createMemoryFiles } from '../support/memoryFiles';
import { SyncPhone } from '../sync/SyncPhone';
import { CREDENTIALS, FILE_CONTENT, startSampleServer } from './sampleServer';

const SAMPLES_DIRECTORY = join(__dirname, 'samples');

describe.each(readdirSync(SAMPLES_DIRECTORY))('what format %s stored', (sampleName) => {
  const readSample = (fileName) => readFileSync(join(SAMPLES_DIRECTORY, sampleName, fileName));
  const expectedRecords = JSON.parse(readSample('records.json'));
  const storedPhone = JSON.parse(readSample('phone.json'));
  let database;
  let server;
  let phone;

  /** A later version may add fields, so each row has to contain the stored one. */
  function expectEveryRecord(listRows) {
    for (const [table, expectedRows] of Object.entries(expectedRecords)) {
      // A backup omits `storageKey`, and the document tests cover it elsewhere.
      for (const { storageKey, ...expected } of expectedRows) {
        expect(listRows(table).find(({ id }) => id === expected.id)).toMatchObject(expected);
      }
    }
  }

  async function openStoredPhone() {
    phone.goOffline();
    phone.device.storage = new MemoryStorage(new Map(storedPhone.storage));
    phone.device.secrets = new MemorySecrets(new Map(storedPhone.secrets));
    await phone.restart();
    await phone.account.store.loadHistory();
  }

  /** The stored tokens expire a year after the sample was made, so this signs in. */
  async function signInAndSync() {
    phone.goOnline();
    await phone.session.signIn(CREDENTIALS);
    await phone.sync();
  }

  async function downloadAttachment(title) {
    const row = phone.listRows('attachments').find((attachment) => attachment.title === title);
    return Buffer.from(await downloadFile(phone.account.send, { table: 'attachments', row }));
  }

  beforeEach(async () => {
    database = await createTestDatabase();
    await database.runQuery(readSample('database.sql').toString());
    server = await startSampleServer(database.url);
    phone = new SyncPhone(createHttpTransport(server.url));
  });

  afterEach(async () => {
    phone.session.closeAccount();
    await server.close();
    await database.drop();
  });

  test('the database serves every record', async () => {
    await signInAndSync();
    expectEveryRecord((table) => phone.listRows(table));
  });

  test('the database serves its documents', async () => {
    await signInAndSync();
    expect(await downloadAttachment('Document')).toEqual(FILE_CONTENT);
  });

  test('the phone’s cache opens offline with every record', async () => {
    await openStoredPhone();
    expectEveryRecord((table) => phone.listRows(table));
  });

  test('the phone’s lock keeps its state', async () => {
    await openStoredPhone();
    expect(await readLock(phone.device.secrets, phone.account.userId)).toEqual({
      isEnabled: true,
      failureCount: 2,
    });
  });

  test('the phone’s queue delivers its write and keeps its refused one', async () => {
    await openStoredPhone();
    await signInAndSync();
    expect(phone.listRows('expenses').map(({ note }) => note)).toContain('queued');
    expect(phone.entries).toMatchObject([{ writes: [{ row: { note: 'refused' } }] }]);
  });

  test('the phone’s waiting upload arrives', async () => {
    await openStoredPhone();
    await signInAndSync();
    const files = createMemoryFiles();
    for (const [path, content] of storedPhone.files)
      files.storedFiles.set(path, Buffer.from(content, 'base64'));
    const uploader = new Uploader(phone.account, files);
    const stopUploader = uploader.start();
    await uploader.resumeUploads();
    stopUploader();
    await phone.sync();
    expect(await downloadAttachment('queued')).toEqual(FILE_CONTENT);
  });

  test('the backup holds every record', async () => {
    const backup = await readBackupZip(readSample('backup.zip'));
    expectEveryRecord((table) => backup.rows[table]);
  });

  test('the backup holds its documents', async () => {
    const backup = await readBackupZip(readSample('backup.zip'));
    const contents = [...backup.readFileBatches()]
      .flat()
      .map(([, content]) => Buffer.from(content));
    expect(contents).toEqual([FILE_CONTENT, FILE_CONTENT]);
  });
});
