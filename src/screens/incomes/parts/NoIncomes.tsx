import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { useRows } from '@/data/ledger';
import { describeEmptyResult } from '@/screens/expenses/describeEmptyResult';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';

import { IncomeEditor } from '../IncomeEditor';

interface NoIncomesProps {
  filter: ExpenseFilter;
  onClearFilter(): void;
}

export function NoIncomes({ filter, onClearFilter }: NoIncomesProps): ReactNode {
  return useRows('incomes').length > 0 ? (
    <EmptyState
      {...describeEmptyResult({ month: filter.month, search: filter.search })}
      action={{ label: 'Show all income', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="cash-plus"
      title="No income yet"
      message="Log your pay, and Home shows how much is left to spend each day."
      action={{ label: 'Log income', onPress: () => openSheet(IncomeEditor, {}) }}
      secondaryAction={{
        label: 'Set up a regular income',
        onPress: () => openSheet(ReminderEditor, { initial: { isIncome: true } }),
      }}
    />
  );
}
