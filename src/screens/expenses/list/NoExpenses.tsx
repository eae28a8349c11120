import { hasAnyExpense } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger } from '@/data/ledger';

import { ExpenseEditor } from '../ExpenseEditor';

export function NoExpenses({ onClearFilter }: { onClearFilter(): void }): ReactNode {
  const ledger = useLedger();
  return hasAnyExpense(ledger) ? (
    <EmptyState
      icon="text-search"
      title="Nothing matches"
      message="Try another month, fewer filters or a different word."
      action={{ label: 'Show all expenses', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="receipt-text-plus"
      title="No expenses yet"
      message="Everything you log appears here, day by day."
      action={{ label: 'Log an expense', onPress: () => openSheet(ExpenseEditor, {}) }}
    />
  );
}
