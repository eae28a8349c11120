import { type AttachmentParent, getParentLink } from '@waypurse/domain/files/fileRecord';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';
import { useFieldState } from '@/components/forms/FormContext';
import { useAttachments, useUploader } from '@/data/files';
import { useRow } from '@/data/ledger';

import { FileList } from './parts/FileList';
import { useAddAttachment } from './parts/useAddAttachment';

const FIELD_NAME = 'hasUnsavedAttachment';

/**
 * The attachments of the record in an editor. A file is queued as soon as it is picked. If the
 * record is new, the upload waits for it to be saved, and is dropped if the editor is discarded.
 */
export function AttachmentsField({ parent }: { parent: AttachmentParent }): ReactNode {
  const { queue } = useUploader();
  const records = useAttachments(parent);
  const { table, id } = getParentLink('attachments', parent);
  const isParentSaved = useRow(table, id) !== undefined;
  const { setValue } = useFieldState<boolean>(FIELD_NAME);
  const addAttachment = useAddAttachment(parent, () => {
    // Makes the form dirty, so that closing it asks first.
    if (!isParentSaved) setValue(true);
  });

  useEffect(() => queue.suspendCleanup(), [queue]);

  return (
    <Field name={FIELD_NAME} label="Attachments">
      {records.length > 0 && <FileList records={records} />}
      <Button
        isCompact
        variant="secondary"
        icon="paperclip"
        label={table === 'expenses' ? 'Add receipt' : 'Add attachment'}
        onPress={addAttachment}
      />
    </Field>
  );
}
