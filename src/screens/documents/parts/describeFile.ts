import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { getFileExtension } from '@waypurse/domain/files/fileTypes';
import { formatFileSize } from '@waypurse/domain/files/format';

import { joinFacts } from '@/components/joinFacts';

/** `PDF · 48 KB`. */
export function describeFile({
  mimeType,
  sizeBytes,
}: Pick<FileRecord['row'], 'mimeType' | 'sizeBytes'>): string {
  return joinFacts(getFileExtension(mimeType).toUpperCase(), formatFileSize(sizeBytes));
}
