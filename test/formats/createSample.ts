/**
 * Stores one small account in every format: `npx tsx test/formats/createSample.ts <name>`.
 * Run it once for each new format version. It needs `pg_dump`.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { mapTables } from '@waypurse/domain/records/tableNames';

import { createHttpTransport } from '@/api/transport';
import { writeLock } from '@/auth/storedLock';
import { shareBackup } from '@/files/backup';
import { Uploader } from '@/files/Uploader';

import { createTestDatabase } from '../server/testDatabase';
import { createMemoryFiles } from '../support/memoryFiles';
import { SyncPhone } from '../sync/SyncPhone';
import { addSampleRecords, queueFile } from './sampleRecords';
import { CREDENTIALS, startSampleServer } from './sampleServer';

const outputDirectory = join(__dirname, 'samples', process.argv[2]);

function writeJson(fileName, value) {
  writeFileSync(join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

/** Plain SQL, without the comments and the commands that only psql understands. */
function dumpDatabase(databaseUrl) {
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', databaseUrl], {
    encoding: 'utf8',
  });
  return dump.replace(/^(--.*|\\.*)?\n/gm, '');
}

async function addUnsyncedChanges(phone, uploadQueue) {
  phone.goOffline();
  await phone.addRow('expenses', { note: 'refused' });
  await phone.account.store.rejectEntry(phone.entries[0], { code: 'sample', message: 'Refused' });
  const expenseId = await phone.addRow('expenses', { note: 'queued' });
  await queueFile(uploadQueue, 'attachments', { expenseId, title: 'queued' });
}

async function createSample() {
  // It fails if the directory exists, because a released sample must never change.
  mkdirSync(outputDirectory);
  const database = await createTestDatabase();
  const server = await startSampleServer(database.url);
  const phone = new SyncPhone(createHttpTransport(server.url));
  await phone.session.signUp({ ...CREDENTIALS, currency: 'GBP' });
  await phone.sync();

  const { account, device } = phone;
  const files = createMemoryFiles();
  const uploader = new Uploader(account, files);
  const stopUploader = uploader.start();
  await addSampleRecords(phone, uploader.queue);
  await phone.sync();
  await uploader.resumeUploads();
  await shareBackup({ account, files, queue: uploader.queue }, () => {});
  await uploader.processQueue();
  stopUploader();
  writeJson(
    'records.json',
    mapTables((table) => phone.listRows(table)),
  );
  writeFileSync(join(outputDirectory, 'backup.zip'), files.sharedFiles[0].content);
  writeFileSync(join(outputDirectory, 'database.sql'), dumpDatabase(database.url));

  await addUnsyncedChanges(phone, uploader.queue);
  await writeLock(device.secrets, account.userId, { isEnabled: true, failureCount: 2 });
  writeJson('phone.json', {
    storage: [...device.storage.values],
    secrets: [...device.secrets.values],
    files: [...files.storedFiles].map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString('base64'),
    ]),
  });

  phone.session.closeAccount();
  await server.close();
  await database.drop();
}

void createSample();
