import { listCategoriesWithoutLimit } from '@waypurse/domain/budgets/summary';
import { formatMonth } from '@waypurse/domain/calendar/format';
import { findRow } from '@waypurse/domain/ledger/ledger';
import { deriveBudgetId } from '@waypurse/domain/records/ids';
import { updateRow } from '@waypurse/domain/writes/changes';
import { type ReactNode, useState } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { CategoryField } from '@/components/fields/CategoryField';
import { FormSheet } from '@/components/forms/FormSheet';
import type { RowDraft } from '@/components/forms/rowDraft';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { joinFacts } from '@/components/joinFacts';
import { useCurrentMonth } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { CategorySpending } from './parts/CategorySpending';
import { RolloverField } from './RolloverField';

export function BudgetEditor(props: EditorProps<'budgets'>): ReactNode {
  const ledger = useLedger();
  const currentMonth = useCurrentMonth();
  const month = props.initial?.month ?? currentMonth;
  const [categories] = useState(() => listCategoriesWithoutLimit(ledger, month));
  const getName = ({ categoryId }: RowDraft<'budgets'>): string =>
    joinFacts(findRow(ledger, 'categories', categoryId)?.name, formatMonth(month));
  const hasRollover = (categoryId: string | null): boolean =>
    findRow(ledger, 'categories', categoryId)?.rollover ?? false;

  const { form, isEditing, sheetProps } = useRecordEditor('budgets', props, {
    noun: 'limit',
    getName,
    defaults: { categoryId: categories[0]?.id },
    getExtraValues: ({ categoryId }) => ({ rollover: hasRollover(categoryId) }),
    toRow: ({ categoryId }) => (categoryId ? { id: deriveBudgetId(month, categoryId), month } : {}),
    buildChanges: (save, { categoryId, rollover }) =>
      categoryId === null || rollover === hasRollover(categoryId)
        ? [save]
        : [save, updateRow('categories', categoryId, { rollover })],
  });
  const { categoryId } = form.values;

  return (
    <FormSheet {...sheetProps} subtitle={getName(form.values)}>
      {!isEditing && (
        <CategoryField
          name="categoryId"
          label="Category"
          categories={categories}
          onChange={(id) => form.setValues({ rollover: hasRollover(id) })}
        />
      )}
      <AmountField name="limitMinor" label="Limit" selectTextOnFocus />
      {categoryId !== null && (
        <>
          <CategorySpending categoryId={categoryId} month={month} />
          <RolloverField categoryId={categoryId} month={month} />
        </>
      )}
    </FormSheet>
  );
}
