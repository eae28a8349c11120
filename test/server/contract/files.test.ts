import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { MAX_FILE_BYTES } from '@waypurse/domain/records/tables/files';

import { encodeUpload } from '../ApiClient';
import { createPdf, SAMPLE_VALUES } from '../sampleRows';
import { SessionClient } from '../SessionClient';
import { describeOnBothStores, matchError, matchTombstone } from './describeOnBothStores';

const FILE_HEADERS = {
  'application/pdf': '%PDF-1.7',
  'image/gif': 'GIF89a',
  'image/heic': '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  'image/jpeg': '\xff\xd8\xff\xe0\0\x10JFIF',
  'image/png': `\x89PNG\r\n\x1a\n\0\0\0\rIHDR${'\0'.repeat(17)}\0\0\0\x01IDAT`,
  'image/webp': 'RIFF\x24\0\0\0WEBPVP8 ',
};

describeOnBothStores('files', { limits: { fileQuotaBytes: MAX_FILE_BYTES } }, (api) => {
  let vehicle;
  beforeEach(async () => {
    vehicle = await api.account.createRow('vehicles');
  });

  const uploadDocument = (content, values = {}) =>
    api.account.uploadFile(
      `/vehicles/${vehicle.id}/documents`,
      { ...SAMPLE_VALUES['vehicle-documents'], ...values },
      content,
    );
  const createDocument = (values = {}) =>
    api.account.createRow('vehicle-documents', { vehicleId: vehicle.id, ...values });
  const downloadFile = ({ storageKey }, account = api.account) =>
    account.send('GET', `/documents/${storageKey}`);
  const pullDocuments = async () => (await api.account.pullTable('vehicle-documents')).rows;

  describe('a download', () => {
    test('equals an upload of exactly 10 MB', async () => {
      const content = Buffer.concat([createPdf(), randomBytes(MAX_FILE_BYTES)], MAX_FILE_BYTES);
      const { body } = await uploadDocument(content);
      expect((await downloadFile(body)).bytes.equals(content)).toBe(true);
    });

    test('is neither rendered, sniffed nor cached', async () => {
      expect((await downloadFile(await createDocument())).headers).toMatchObject({
        'content-type': 'application/pdf',
        'content-disposition': 'attachment',
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
    });

    test('by another user finds nothing', async () => {
      const stranger = await SessionClient.signUp(api.server.url);
      expect(await downloadFile(await createDocument(), stranger)).toMatchObject(
        matchError(404, 'not_found'),
      );
    });
  });

  describe('an upload', () => {
    test('is not readable in the store', async () => {
      const stored = await api.server.readStoredFile((await createDocument()).storageKey);
      expect(stored.includes(createPdf(16))).toBe(false);
    });

    test.each(Object.entries(FILE_HEADERS))(
      'is recognized as %s by its first bytes',
      async (mimeType, header) => {
        const { body } = await uploadDocument(Buffer.concat([Buffer.from(header, 'latin1')], 100));
        expect(body).toMatchObject({ mimeType, sizeBytes: 100 });
      },
    );

    test.each([
      ['HTML named .png', '<!doctype html><p>Policy</p>', 415, 'unsupported_file_type'],
      ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>', 415, 'unsupported_file_type'],
      ['an empty file', '', 400, 'empty_file'],
    ])('of %s is refused', async (_name, text, status, code) => {
      expect(await uploadDocument(Buffer.from(text))).toMatchObject(
        matchError(status, code, 'file'),
      );
    });

    test('of 10 MB plus one byte is refused', async () => {
      expect(await uploadDocument(createPdf(MAX_FILE_BYTES + 1))).toMatchObject(
        matchError(413, 'file_too_large', 'file'),
      );
    });

    test('without a file is refused', async () => {
      expect(await uploadDocument(undefined)).toMatchObject(
        matchError(400, 'invalid_field', 'file'),
      );
    });

    test('treats an empty optional field as absent', async () => {
      expect(await createDocument({ expiryDate: '' })).toMatchObject({ expiryDate: null });
    });

    test('of an attachment needs exactly one parent', async () => {
      const values = { title: 'Receipt', expenseId: randomUUID(), eventId: randomUUID() };
      expect(await api.account.sendCreate('attachments', values)).toMatchObject(
        matchError(400, 'invalid_field', 'expenseId'),
      );
    });

    test('to a deleted vehicle returns a tombstone', async () => {
      await api.account.fetchBody('DELETE', `/vehicles/${vehicle.id}`);
      const id = randomUUID();
      expect(await createDocument({ id })).toMatchObject(matchTombstone(id));
    });
  });

  describe('a retry', () => {
    test('returns the stored row, even concurrently', async () => {
      const id = randomUUID();
      const [first, second] = await Promise.all([createDocument({ id }), createDocument({ id })]);
      expect(second).toEqual(first);
      expect(await pullDocuments()).toEqual([first]);
    });

    test('after a cut connection stores the whole file', async () => {
      const content = createPdf(100_000);
      const values = { ...SAMPLE_VALUES['vehicle-documents'], id: randomUUID() };
      const { headers, body } = await encodeUpload(values, content);
      const cutRequest = request(`${api.server.url}/vehicles/${vehicle.id}/documents`, {
        method: 'POST',
        headers: {
          ...headers,
          authorization: `Bearer ${api.account.accessToken}`,
          'content-length': body.length,
        },
      });
      cutRequest.write(body.subarray(0, 50_000), () => cutRequest.destroy());
      await once(cutRequest, 'error');

      const retry = await uploadDocument(content, values);
      expect((await downloadFile(retry.body)).bytes.equals(content)).toBe(true);
    });

    test('does not revive a deleted document', async () => {
      const { id } = await createDocument();
      await api.account.fetchBody('DELETE', `/vehicle-documents/${id}`);
      api.server.clock.advanceBy(1000);
      expect(await createDocument({ id })).toMatchObject(matchTombstone(id));
    });

    test('with a newer updatedAt restores a deleted document', async () => {
      const { id } = await createDocument();
      await api.account.fetchBody('DELETE', `/vehicle-documents/${id}`);
      const restored = await createDocument({ id, updatedAt: '2027-02-01T00:00:00Z' });
      expect((await downloadFile(restored)).status).toBe(200);
    });
  });

  describe('the stored bytes', () => {
    test('survive an update of the row, which cannot change their key', async () => {
      const document = await createDocument();
      const update = { ...document, title: 'Renamed', storageKey: randomUUID(), updatedAt: null };
      const updated = await api.account.fetchBody(
        'PUT',
        `/vehicle-documents/${document.id}`,
        update,
      );
      expect(updated).toMatchObject({ title: 'Renamed', storageKey: document.storageKey });
      expect((await downloadFile(updated)).status).toBe(200);
    });

    test.each([
      ['document', ({ id }) => `/vehicle-documents/${id}`],
      ['vehicle', ({ vehicleId }) => `/vehicles/${vehicleId}`],
      ['account', () => '/account'],
    ])('are removed with the %s', async (_owner, getPath) => {
      const document = await createDocument();
      await api.account.fetchBody('DELETE', getPath(document), api.account.credentials);
      expect(await api.server.readStoredFile(document.storageKey)).toBeUndefined();
    });

    test('of a receipt are removed with its expense', async () => {
      const receipt = await api.account.createRow('attachments');
      await api.account.fetchBody('DELETE', `/expenses/${receipt.expenseId}`);
      expect(await api.server.readStoredFile(receipt.storageKey)).toBeUndefined();
    });

    test('count against the quota until they are deleted', async () => {
      const { body } = await uploadDocument(createPdf(MAX_FILE_BYTES));
      expect(await uploadDocument(createPdf())).toMatchObject(
        matchError(413, 'quota_exceeded', 'file'),
      );
      expect(await pullDocuments()).toEqual([body]);

      await api.account.fetchBody('DELETE', `/vehicle-documents/${body.id}`);
      expect((await uploadDocument(createPdf())).status).toBe(200);
    });
  });
});
