import type { AttachmentParent } from '@waypurse/domain/files/fileRecord';

import { reportOutcome } from '@/components/feedback/failure';
import { useUploader } from '@/data/files';
import { useDevice } from '@/device/DeviceContext';

import { createFileRecord } from './createFileRecord';
import { type AcceptedFile, useFilePicker } from './useFilePicker';

/** Returns a function that lets the user pick a file, and queues it for `parent`. */
export function useAddAttachment(parent: AttachmentParent, onAdded?: () => void): () => void {
  const { cryptography } = useDevice();
  const { queue } = useUploader();

  async function queueFile(file: AcceptedFile): Promise<void> {
    const title = file.suggestedTitle ?? ('expenseId' in parent ? 'Receipt' : 'Photo');
    const values = { ...parent, id: cryptography.createId(), title };
    const record = createFileRecord('attachments', values, file);
    await queue.addFiles([{ record, content: file.content }]);
    onAdded?.();
  }

  return useFilePicker('Add attachment', (file) => reportOutcome(queueFile(file)));
}
