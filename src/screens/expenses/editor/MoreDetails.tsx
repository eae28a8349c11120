import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/TextField';
import { CollapsibleFields } from '@/components/forms/CollapsibleFields';
import { useFormContext } from '@/components/forms/FormContext';
import type { RowDraft } from '@/components/forms/rowDraft';

const FIELD_NAMES = ['note'];

/** The fields that a usual expense does not need. */
export function MoreDetails({ onToggle }: { onToggle(isExpanded: boolean): void }): ReactNode {
  const { values } = useFormContext<RowDraft<'expenses'>>();
  return (
    <CollapsibleFields
      label="More details"
      summary={values.note ?? 'Add a note'}
      fieldNames={FIELD_NAMES}
      onToggle={onToggle}
    >
      <TextField name="note" label="Note" multiline />
    </CollapsibleFields>
  );
}
