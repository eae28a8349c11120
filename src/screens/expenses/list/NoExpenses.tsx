import { type ExpenseFilter, hasAnyExpense } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger } from '@/data/ledger';

import { describeEmptyResult } from '../describeEmptyResult';
import { ExpenseEditor } from '../ExpenseEditor';

interface NoExpensesProps {
  filter: ExpenseFilter;
  onClearFilter(): void;
}

export function NoExpenses({ filter, onClearFilter }: NoExpensesProps): ReactNode {
  const ledger = useLedger();
  return hasAnyExpense(ledger) ? (
    <EmptyState
      {...describeEmptyResult(filter)}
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
