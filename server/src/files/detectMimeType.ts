import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '../http/ApiError';

const ACCEPTED_MIME_TYPES = [
  'application/pdf',
  'image/gif',
  'image/heic',
  'image/heif',
  'image/jpeg',
  'image/png',
  'image/webp',
];

/**
 * Reads the type from the content. The file's name and declared type are not trusted.
 * @throws ApiError unless it is an accepted image or a PDF.
 */
export async function detectMimeType(content: Buffer): Promise<string> {
  if (content.length === 0)
    throw ApiError.forField(400, 'empty_file', 'file', 'This file is empty');
  // file-type rejects some truncated containers instead of returning undefined.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (fileType && ACCEPTED_MIME_TYPES.includes(fileType.mime)) return fileType.mime;
  const message =
    'This file type isn’t supported. Choose a PDF, or a JPEG, PNG, WebP, HEIC or GIF image.';
  throw ApiError.forField(415, 'unsupported_file_type', 'file', message);
}
