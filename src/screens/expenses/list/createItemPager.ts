import { type DayGroup, groupExpensesByDay } from '@waypurse/domain/expenses/grouping';
import type { Expense } from '@waypurse/domain/records/schema';

/** A day's heading if `expense` is null. */
export interface ExpenseListItem {
  group: DayGroup;
  expense: Expense | null;
}

/**
 * Returns a function that lists whole days of `expenses` until there are `minItemCount` items.
 * It keeps the items of earlier calls, so a new page costs only its own rows and re-renders no other.
 */
export function createItemPager(
  expenses: readonly Expense[],
): (minItemCount: number) => ExpenseListItem[] {
  const items: ExpenseListItem[] = [];
  let nextIndex = 0;
  return (minItemCount) => {
    for (const group of groupExpensesByDay(
      expenses.slice(nextIndex),
      minItemCount - items.length,
    )) {
      items.push({ group, expense: null });
      for (const expense of group.expenses) items.push({ group, expense });
      nextIndex += group.expenses.length;
    }
    return [...items];
  };
}
