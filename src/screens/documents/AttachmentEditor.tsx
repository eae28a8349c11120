import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';

/** Renames an uploaded attachment. */
export function AttachmentEditor(props: EditorProps<'attachments'>): ReactNode {
  const { sheetProps } = useRecordEditor('attachments', props, {
    noun: 'attachment',
    getName: ({ title }) => title,
    isDeletable: false,
  });
  return (
    <FormSheet {...sheetProps}>
      <TextField name="title" label="Title" />
    </FormSheet>
  );
}
