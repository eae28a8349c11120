import { listCategoriesByRecentUse } from '@waypurse/domain/categories/queries';
import { getPaidUnit, isPaidAbroad } from '@waypurse/domain/expenses/purchaseDraft';
import { type ReactNode, useState } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { useKeypad } from '@/components/keypad/useKeypad';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useAttachments } from '@/data/files';
import { useLedger, useUser } from '@/data/ledger';
import { IncomeFields } from '@/screens/incomes/IncomeFields';
import { useIncomeEditor } from '@/screens/incomes/useIncomeEditor';

import { PurchaseFields } from './editor/PurchaseFields';
import { RefundButton } from './editor/RefundButton';
import { type PurchaseEditorProps, usePurchaseEditor } from './editor/usePurchaseEditor';
import { type EntryKind, EntryKindSwitch } from './EntryKindSwitch';

/** Edits an expense or a refund. Opened without `initial`, it can switch to adding an income. */
export function ExpenseEditor(props: PurchaseEditorProps): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  // Read once, so that a sync never reorders the chips under the user's finger.
  const [categories] = useState(() => listCategoriesByRecentUse(ledger, today));
  const [entryKind, setEntryKind] = useState<EntryKind>('expense');
  const editors = {
    expense: usePurchaseEditor(props, categories[0]?.id),
    income: useIncomeEditor({}),
  };
  const { form, id, isEditing, sheetProps } = editors[entryKind];
  const purchase = editors.expense.form.values;
  const keypad = useKeypad(form, entryKind === 'expense' ? getPaidUnit(purchase, user) : user);
  const hasReceipt = useAttachments({ expenseId: editors.expense.id }).length > 0;
  // An income takes no receipt, so switching would discard it.
  const canSwitch = props.initial === undefined && !hasReceipt;

  function switchEntryKind(nextKind: EntryKind): void {
    if (nextKind === entryKind) return;
    const { date, note } = form.values;
    const nextForm = editors[nextKind].form;
    nextForm.setValues({ date, note });
    if (!isPaidAbroad(purchase, user)) {
      const typedText = form.typedTexts.amountMinor ?? { text: '', value: null };
      nextForm.setTypedText('amountMinor', typedText);
    }
    setEntryKind(nextKind);
  }

  return (
    <FormSheet
      {...sheetProps}
      {...keypad.sheetProps}
      form={{ ...form, isDirty: editors.expense.form.isDirty || editors.income.form.isDirty }}
      header={
        canSwitch ? <EntryKindSwitch value={entryKind} onChange={switchEntryKind} /> : undefined
      }
      headerAction={
        isEditing &&
        purchase.kind === 'expense' && (
          <RefundButton expenseId={id} onRefund={(refund) => openSheet(ExpenseEditor, refund)} />
        )
      }
    >
      {entryKind === 'expense' ? (
        <PurchaseFields
          id={id}
          categories={categories}
          hasChosenCategory={isEditing || props.initial?.categoryId !== undefined}
          onKeypadNeeded={keypad.setIsVisible}
        />
      ) : (
        <IncomeFields isNew onKeypadNeeded={keypad.setIsVisible} />
      )}
    </FormSheet>
  );
}
