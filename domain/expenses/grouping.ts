import type { Day } from '../calendar/day';
import type { Expense } from '../records/schema';
import { getSignedAmount } from './amounts';

export interface DayGroup {
  day: Day;
  totalMinor: number;
  expenses: Expense[];
}

/**
 * Groups expenses that are sorted by date. It stops at the first day boundary after
 * `minExpenseCount` expenses, so a page never holds part of a day.
 */
export function groupExpensesByDay(
  expenses: readonly Expense[],
  minExpenseCount = Infinity,
): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  for (const [index, expense] of expenses.entries()) {
    if (group?.day !== expense.date) {
      if (index >= minExpenseCount) break;
      group = { day: expense.date, totalMinor: 0, expenses: [] };
      groups.push(group);
    }
    group.expenses.push(expense);
    group.totalMinor += getSignedAmount(expense);
  }
  return groups;
}
