import { deleteRow } from '@waypurse/domain/writes/changes';

import { NetworkError } from '@/api/errors';
import { ensureLocalCopy, wipeUserFiles } from '@/files/localCopies';

import { createPdf } from '../server/sampleRows';
import { createMemoryFiles } from '../support/memoryFiles';
import { setUpPhones } from '../sync/setUpPhones';
import { startUploads } from './startUploads';

const context = setUpPhones();
const everyByte = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
const content = Buffer.concat([createPdf(), everyByte]);
let uploads;
let record;

beforeEach(async () => {
  uploads = startUploads(context.phone);
  await uploads.attachPdf(await context.phone.addRow('expenses'), content);
  await uploads.flushQueues();
  const [row] = await context.fetchServerRows('attachments');
  record = { table: 'attachments', row };
});

test('a download on another phone equals the upload, byte for byte', async () => {
  const files = createMemoryFiles();
  const path = await ensureLocalCopy(files, context.otherPhone.account, record);
  expect(content.equals(await files.readFile(path))).toBe(true);
});

test('a captive portal’s page is not stored as the file', async () => {
  const files = createMemoryFiles();
  context.otherPhone.intercept = async () => ({ status: 200, data: Buffer.from('<html>') });
  await expect(ensureLocalCopy(files, context.otherPhone.account, record)).rejects.toThrow(
    NetworkError,
  );
  expect(files.storedFiles.size).toBe(0);
});

test('the local copy is removed when another phone deletes the parent', async () => {
  await context.otherPhone.commit(deleteRow('expenses', record.row.expenseId));
  await context.otherPhone.sync();
  await uploads.flushQueues();
  expect(uploads.files.storedFiles.size).toBe(0);
});

test('wiping one user’s files leaves another’s', async () => {
  await uploads.files.writeFile('files/another-user/file.pdf', content);
  await wipeUserFiles(uploads.files, uploads.account.userId);
  expect([...uploads.files.storedFiles.keys()]).toEqual(['files/another-user/file.pdf']);
});
