/** The checks on a document's content. The phone runs them before an upload, and the server again. */
import { fileTypeFromBuffer } from 'file-type';

import { MAX_FILE_BYTES } from '../records/tables/files';
import { UserFacingError } from '../text/UserFacingError';
import { ACCEPTED_MIME_TYPES } from './fileTypes';
import { formatFileSize } from './format';

const MESSAGES = {
  empty_file: 'This file is empty.',
  file_too_large: `This file is too large. The size limit is ${formatFileSize(MAX_FILE_BYTES)}.`,
  unsupported_file_type:
    'This file type isn’t supported. Choose a PDF, or a JPEG, PNG, WebP, HEIC or GIF image.',
};

export type FileErrorCode = keyof typeof MESSAGES;

/** A file that is refused. */
export class FileError extends UserFacingError {
  constructor(readonly code: FileErrorCode) {
    super(MESSAGES[code]);
    this.name = 'FileError';
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new FileError('empty_file');
  if (sizeBytes > MAX_FILE_BYTES) throw new FileError('file_too_large');
}

/**
 * Reads the type from the content. A file's name and declared type are not trusted.
 * @throws FileError unless `content` is an accepted image or a PDF within the size limit.
 */
export async function detectMimeType(content: Uint8Array): Promise<string> {
  assertFileSize(content.length);
  // file-type rejects some truncated containers instead of returning undefined.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (fileType && ACCEPTED_MIME_TYPES.includes(fileType.mime)) return fileType.mime;
  throw new FileError('unsupported_file_type');
}
