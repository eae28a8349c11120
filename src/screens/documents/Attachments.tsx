import type { AttachmentParent } from '@waypurse/domain/files/fileRecord';
import type { ReactNode } from 'react';

import { useAttachments } from '@/data/files';

import { FileSection } from './parts/FileSection';
import { useAddAttachment } from './parts/useAddAttachment';

/** The attachments section of a saved record's screen. */
export function Attachments(parent: AttachmentParent): ReactNode {
  const records = useAttachments(parent);
  const addAttachment = useAddAttachment(parent);
  return (
    <FileSection
      title="Attachments"
      records={records}
      emptyMessage="Keep tickets, letters and certificates here, as photos or PDFs."
      addAction={{ label: 'Add attachment', onPress: addAttachment }}
    />
  );
}
