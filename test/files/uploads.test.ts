import { randomUUID } from 'node:crypto';

import { MAX_FILE_BYTES } from '@waypurse/domain/records/tables/files';
import { createRow, deleteRow } from '@waypurse/domain/writes/changes';

import { ApiError, NetworkError } from '@/api/errors';
import { createHttpTransport } from '@/api/transport';

import { NetworkLink } from '../phone/support/NetworkLink';
import { createPdf } from '../server/sampleRows';
import { REQUIRED_VALUES } from '../support/ledger';
import { setUpPhones } from '../sync/setUpPhones';
import { startUploads } from './startUploads';

const context = setUpPhones();
let phone;
let uploads;
let expenseId;

beforeEach(async () => {
  phone = context.phone;
  uploads = startUploads(phone);
  expenseId = await phone.addRow('expenses');
  await phone.sync();
});

function interceptUrl(url, handle) {
  phone.intercept = (request, forward) =>
    request.url === url ? handle(forward, request) : forward();
}

async function loseReply(forward) {
  await forward();
  throw new NetworkError('The reply was lost');
}

function refuseRequest() {
  return Promise.reject(new ApiError(400, { code: 'test', message: 'Refused' }));
}

const fetchAttachments = () => context.fetchServerRows('attachments');

test('a file leaves the queue once the server has confirmed it', async () => {
  const { row } = await uploads.attachPdf(expenseId);
  await uploads.flushQueues();
  expect(phone.listRows('attachments')).toMatchObject([row]);
  expect(uploads.queue.listUploads()).toEqual([]);
});

test('a file for a record made offline survives a restart and is uploaded after it', async () => {
  phone.goOffline();
  const offlineId = await phone.addRow('expenses');
  await uploads.attachPdf(offlineId);
  uploads.stop();
  await phone.restart();
  phone.goOnline();

  await startUploads(phone, uploads.files).flushQueues();

  expect(await fetchAttachments()).toMatchObject([{ expenseId: offlineId }]);
});

test('a retry after a lost reply does not duplicate the file', async () => {
  interceptUrl('/attachments', loseReply);
  await uploads.attachPdf(expenseId);
  await uploads.uploader.processQueue();
  phone.goOnline();

  await uploads.uploader.resumeUploads();

  expect(phone.requestedUrls.filter((url) => url === '/attachments')).toHaveLength(2);
  expect(await fetchAttachments()).toHaveLength(1);
});

test('a connection that is cut mid-upload loses nothing', async () => {
  const link = new NetworkLink(context.server.url);
  const baseURL = await link.open();
  const onUploadProgress = () => link.setConnected(false);
  interceptUrl('/attachments', (_forward, request) =>
    createHttpTransport(baseURL)({ ...request, onUploadProgress }),
  );
  const { row } = await uploads.attachPdf(expenseId, createPdf(MAX_FILE_BYTES));
  await uploads.uploader.processQueue();
  const transfer = uploads.uploader.transfers.getState()[row.id];
  await link.close();
  phone.goOnline();

  await uploads.flushQueues();

  expect(transfer.status).toBe('failed');
  expect(await fetchAttachments()).toMatchObject([{ sizeBytes: MAX_FILE_BYTES }]);
});

test('a failed upload is retried after the backoff', async () => {
  interceptUrl('/attachments', () => Promise.reject(new NetworkError('Connection reset')));
  await uploads.attachPdf(expenseId);
  await uploads.uploader.processQueue();

  await new Promise((resolve) =>
    interceptUrl('/attachments', (forward) => forward().finally(resolve)),
  );

  expect(await fetchAttachments()).toHaveLength(1);
});

test('a stalled upload does not delay other writes', async () => {
  const uploadStarted = new Promise((resolve) =>
    interceptUrl('/attachments', () => new Promise(() => resolve())),
  );
  await uploads.attachPdf(expenseId);
  await uploadStarted;

  await phone.addRow('expenses');
  await phone.sync();

  expect(await context.fetchServerRows('expenses')).toHaveLength(2);
});

test('a file that always fails does not block the next', async () => {
  phone.goOffline();
  const failing = await uploads.attachPdf(expenseId);
  const next = await uploads.attachPdf(expenseId);
  await uploads.uploader.processQueue();
  interceptUrl('/attachments', (forward, { data }) =>
    data.get('id') === failing.row.id ? Promise.reject(new NetworkError('Timeout')) : forward(),
  );

  await uploads.flushQueues();

  expect(await fetchAttachments()).toMatchObject([{ id: next.row.id }]);
});

describe('a refused upload', () => {
  let record;
  beforeEach(async () => {
    interceptUrl('/attachments', refuseRequest);
    record = await uploads.attachPdf(expenseId);
    await uploads.flushQueues();
    phone.goOnline();
  });

  test('stays queued with its reason', async () => {
    await uploads.flushQueues();
    expect(uploads.queue.listUploads()).toMatchObject([{ rejection: 'Refused' }]);
  });

  test('is sent again on Retry', async () => {
    await uploads.uploader.retryUpload(record.row.id);
    expect(await fetchAttachments()).toHaveLength(1);
  });
});

test('a file whose parent was deleted on another phone is dropped', async () => {
  await context.otherPhone.sync();
  await context.otherPhone.commit(deleteRow('expenses', expenseId));
  await context.otherPhone.sync();

  await uploads.attachPdf(expenseId);
  await uploads.uploader.processQueue();

  expect(uploads.queue.listUploads()).toEqual([]);
});

test('a file whose parent was refused waits for that to be fixed', async () => {
  interceptUrl('/batch', refuseRequest);
  await uploads.attachPdf(await phone.addRow('expenses'));
  await uploads.flushQueues();
  expect(uploads.queue.listUploads()).toHaveLength(1);
});

test('deleting a file whose reply was lost deletes it on the server too', async () => {
  interceptUrl('/attachments', loseReply);
  const record = await uploads.attachPdf(expenseId);
  await uploads.uploader.processQueue();

  await uploads.uploader.deleteFile(record);
  await phone.sync();

  expect(await fetchAttachments()).toEqual([]);
});

describe('a file that is attached in the editor of a new record', () => {
  const draftId = randomUUID();
  let closeEditor;
  beforeEach(async () => {
    closeEditor = uploads.queue.suspendCleanup();
    await uploads.attachPdf(draftId);
    await uploads.flushQueues();
  });

  test('is uploaded if the record is saved', async () => {
    await phone.commit(createRow('expenses', draftId, REQUIRED_VALUES.expenses));
    closeEditor();
    await uploads.flushQueues();
    expect(await fetchAttachments()).toMatchObject([{ expenseId: draftId }]);
  });

  test('is removed if the editor is discarded', async () => {
    closeEditor();
    await uploads.flushQueues();
    expect(uploads.files.storedFiles.size).toBe(0);
  });
});
