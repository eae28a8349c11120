import { createPdf } from '../../test/server/sampleRows';
import { PNG_CONTENT } from '../../test/support/fileContents';
import { MAX_FILE_BYTES } from '../records/tables/files';
import { detectMimeType } from './validation';

test('an image is recognized by its content', async () => {
  expect(await detectMimeType(PNG_CONTENT)).toBe('image/png');
});

test('a PDF of exactly 10 MB is accepted', async () => {
  expect(await detectMimeType(createPdf(MAX_FILE_BYTES))).toBe('application/pdf');
});

test.each([
  ['an HTML file', Buffer.from('<!doctype html><title>Photo</title>'), /type isn’t supported/],
  ['an SVG', Buffer.from('<svg viewBox="0 0 1 1"></svg>'), /type isn’t supported/],
  ['an empty file', Buffer.alloc(0), /is empty/],
  ['10 MB plus one byte', createPdf(MAX_FILE_BYTES + 1), /size limit is 10 MB/],
])('%s is refused with a message that names the cause', async (_name, content, message) => {
  await expect(detectMimeType(content)).rejects.toThrow(message);
});
