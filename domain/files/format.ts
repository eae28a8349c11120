import { formatInteger } from '../text/text';
import { getFileExtension } from './fileTypes';

const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 ** 2;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_STEM_LENGTH = 60;
const RESERVED_CHARACTERS = /[\0-\x1f"#%*/:<>?[\\\]^|]+/g;

/** `48 KB`, `2.4 MB` or `1,024 MB`. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return `${formatInteger(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`;
  }
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return `${megabytes < 10 ? megabytes.toFixed(1) : formatInteger(Math.round(megabytes))} MB`;
}

/** A name that is valid on every file system, for a file that leaves the app. */
export function formatFileName(title: string, mimeType: string): string {
  const characters = [...title.replace(RESERVED_CHARACTERS, ' ').replace(/^[.\s]+/, '')];
  const stem = characters.slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem || 'Document'}.${getFileExtension(mimeType)}`;
}

/** `Car_insurance.pdf` → `Car insurance`. Null if the name has nothing before its extension. */
export function suggestTitle(fileName: string): string | null {
  const characters = [...fileName.replace(/\.\w{1,5}$/, '').replace(/_+/g, ' ')];
  return characters.slice(0, MAX_FILE_STEM_LENGTH).join('').trim() || null;
}
