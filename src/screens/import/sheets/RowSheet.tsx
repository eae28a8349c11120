import type { PlannedRow } from '@waypurse/domain/imports/plan';
import { type ReviewEdits, setCategoryId, setInflowKind } from '@waypurse/domain/imports/review';
import type { ReactNode } from 'react';

import { CategoryField } from '@/components/fields/CategoryField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { joinFacts } from '@/components/joinFacts';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

const INFLOW_OPTIONS = [
  { value: 'income', label: 'Income' },
  { value: 'refund', label: 'Refund' },
];

interface RowSheetProps {
  row: PlannedRow;
  /** The row's values with the user's edits so far. */
  initial: Pick<PlannedRow, 'kind' | 'categoryId'>;
  onEdit(update: (edits: ReviewEdits) => ReviewEdits): void;
}

export function RowSheet({ row, initial, onEdit }: RowSheetProps): ReactNode {
  const form = useForm({
    initialValues: initial,
    async onSubmit({ kind, categoryId }) {
      if (kind !== 'expense') onEdit((edits) => setInflowKind(edits, row, kind));
      if (categoryId !== initial.categoryId)
        onEdit((edits) => setCategoryId(edits, row, categoryId));
    },
  });
  return (
    <FormSheet title={row.merchant ?? 'No merchant'} form={form} submitLabel="Done">
      <Card>
        <Text variant="label">{`Row ${row.record.rowNumber} of your file`}</Text>
        <Text>{joinFacts(...row.record.cells)}</Text>
      </Card>
      {row.kind !== 'expense' && (
        <ChoiceField name="kind" label="Import as" variant="segments" options={INFLOW_OPTIONS} />
      )}
      {form.values.kind !== 'income' && (
        <CategoryField
          name="categoryId"
          label="Category"
          variant="wrappedChips"
          hint={
            row.merchant === null ? undefined : `For every row from ${row.merchant} in this file.`
          }
        />
      )}
    </FormSheet>
  );
}
