import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { useRows } from '@/data/ledger';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';

import { IncomeEditor } from '../IncomeEditor';

export function NoIncomes({ onClearFilter }: { onClearFilter(): void }): ReactNode {
  return useRows('incomes').length > 0 ? (
    <EmptyState
      icon="text-search"
      title="Nothing matches"
      message="Try another month or a different word."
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
