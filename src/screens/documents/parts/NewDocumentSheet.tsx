import { buildRenewalChanges } from '@waypurse/domain/files/renewal';
import { type ReactNode, useState } from 'react';

import { showToast } from '@/components/feedback/toast';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { joinFacts } from '@/components/joinFacts';
import { useUploader } from '@/data/files';
import { useCommit } from '@/data/ledger';
import { useDevice } from '@/device/DeviceContext';

import { createFileRecord } from './createFileRecord';
import { describeFile } from './describeFile';
import { DocumentFields, type DocumentValues } from './DocumentFields';
import type { AcceptedFile } from './useFilePicker';

interface NewDocumentSheetProps {
  vehicleId: string;
  file: AcceptedFile;
}

/** Asks for the details of a picked file, and queues it for upload. */
export function NewDocumentSheet({ vehicleId, file }: NewDocumentSheetProps): ReactNode {
  const { cryptography } = useDevice();
  const { queue } = useUploader();
  const commit = useCommit();
  const [id] = useState(() => cryptography.createId());

  const form = useForm<DocumentValues>({
    initialValues: {
      title: file.suggestedTitle,
      kind: 'other',
      expiryDate: null,
      hasReminder: false,
    },
    async onSubmit({ hasReminder, ...values }) {
      const record = createFileRecord('vehicle-documents', { ...values, id, vehicleId }, file);
      const { title } = record.row;
      await queue.addFiles([{ record, content: file.content }]);
      await commit(joinFacts('Renewal reminder', title), (ledger) =>
        buildRenewalChanges(ledger, { ...values, id, vehicleId, title }, hasReminder),
      );
      showToast({ title: 'Document saved', detail: title });
    },
  });

  return (
    <FormSheet
      // The picked file is itself unsaved input.
      form={{ ...form, isDirty: true }}
      title="New document"
      subtitle={describeFile({ mimeType: file.mimeType, sizeBytes: file.content.length })}
    >
      <DocumentFields />
    </FormSheet>
  );
}
