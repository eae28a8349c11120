import { sumAmounts } from '../money/amount';
import type { Expense } from '../records/schema';

/** What an expense adds to a total: a refund subtracts. Every total takes its sign from here. */
export function getSignedAmount(expense: Pick<Expense, 'kind' | 'amountMinor'>): number {
  return expense.kind === 'refund' ? -expense.amountMinor : expense.amountMinor;
}

export function sumExpenses(expenses: Iterable<Expense>): number {
  return sumAmounts(expenses, getSignedAmount);
}

/** Event spending stays out of budgets, the trend and the health score. */
export function isEverydayExpense(expense: Expense): boolean {
  return expense.eventId === null;
}
