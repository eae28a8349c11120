import { listCategoriesByRecentUse } from '@waypurse/domain/categories/queries';
import { findRow } from '@waypurse/domain/ledger/ledger';
import { formatMoney } from '@waypurse/domain/money/format';
import { type ReactNode, useState } from 'react';

import { CategoryField } from '@/components/fields/CategoryField';
import { RecentDayField } from '@/components/fields/RecentDayField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { joinFacts } from '@/components/joinFacts';
import { Keypad } from '@/components/keypad/Keypad';
import { KeypadAmountField } from '@/components/keypad/KeypadAmountField';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { MerchantField } from './editor/MerchantField';
import { MoreDetails } from './editor/MoreDetails';

export function ExpenseEditor(props: EditorProps<'expenses'>): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  // Read once, so that a sync never reorders the chips under the user's finger.
  const [categories] = useState(() => listCategoriesByRecentUse(ledger, today));
  const [isKeypadVisible, setIsKeypadVisible] = useState(true);

  const { form, isEditing, sheetProps } = useRecordEditor('expenses', props, {
    noun: 'expense',
    getName: ({ merchant, categoryId, amountMinor }) =>
      joinFacts(
        merchant ?? findRow(ledger, 'categories', categoryId)?.name,
        amountMinor !== null && formatMoney(amountMinor, user),
      ),
    defaults: { date: today, categoryId: categories[0]?.id },
  });
  const [isCategoryChosen, setIsCategoryChosen] = useState(
    isEditing || props.initial?.categoryId !== undefined,
  );
  const isAmountBlank = form.values.amountMinor === null && !form.typedTexts.amountMinor?.error;

  return (
    <FormSheet
      {...sheetProps}
      isSubmitDisabled={isAmountBlank}
      keypad={isKeypadVisible && <Keypad name="amountMinor" unit={user} />}
    >
      <KeypadAmountField
        name="amountMinor"
        label="Amount"
        unit={user}
        onActivate={() => setIsKeypadVisible(true)}
      />
      <MerchantField
        onRecognize={({ categoryId }) => {
          if (!isCategoryChosen) form.setValues({ categoryId });
        }}
      />
      <CategoryField
        name="categoryId"
        label="Category"
        categories={categories}
        onChange={() => setIsCategoryChosen(true)}
      />
      <RecentDayField name="date" label="Date" isLabelHidden />
      <MoreDetails onToggle={(isExpanded) => setIsKeypadVisible(!isExpanded)} />
    </FormSheet>
  );
}
