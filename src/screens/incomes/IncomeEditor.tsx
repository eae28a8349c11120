import type { ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import type { EditorProps } from '@/components/forms/useRecordEditor';
import { useKeypad } from '@/components/keypad/useKeypad';
import { useUser } from '@/data/ledger';

import { IncomeFields } from './IncomeFields';
import { useIncomeEditor } from './useIncomeEditor';

export function IncomeEditor(props: EditorProps<'incomes'>): ReactNode {
  const { form, isEditing, sheetProps } = useIncomeEditor(props);
  const keypad = useKeypad(form, useUser());
  return (
    <FormSheet {...sheetProps} {...keypad.sheetProps}>
      <IncomeFields isNew={!isEditing} onKeypadNeeded={keypad.setIsVisible} />
    </FormSheet>
  );
}
