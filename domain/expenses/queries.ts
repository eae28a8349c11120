import { type DayRange, isInRange } from '../calendar/day';
import { getCalendarMonth } from '../calendar/month';
import { memoizeByIdentity } from '../collections/maps';
import { assertExpensesLoaded, type Ledger, type Shard, type ShardedTable } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { compareStrings } from '../text/text';

type DatedRow = Pick<Expense, 'id' | 'date' | 'createdAt'> & Partial<Pick<Expense, 'splitId'>>;

export function compareNewestFirst(left: DatedRow, right: DatedRow): number {
  return (
    compareStrings(right.date, left.date) ||
    compareStrings(right.createdAt, left.createdAt) ||
    // Keeps the parts of a split together.
    compareStrings(right.splitId ?? right.id, left.splitId ?? left.id) ||
    compareStrings(right.id, left.id)
  );
}

const sortShard = memoizeByIdentity((shard: Shard<Expense>): readonly Expense[] =>
  [...shard.values()].sort(compareNewestFirst),
);

const sortShardsByMonth = memoizeByIdentity((shards: ShardedTable<Expense>) =>
  [...shards].sort(([left], [right]) => compareStrings(right, left)),
);

/**
 * The expenses in `range`, newest first, as one array for each calendar month. The array of a
 * month that is wholly in range keeps its identity until that month changes, so a function wrapped
 * in `memoizeByIdentity` and mapped over the result recomputes one month after a save.
 */
export function listExpensesByMonth(ledger: Ledger, range: DayRange): (readonly Expense[])[] {
  const firstMonth = getCalendarMonth(range.start);
  const lastMonth = getCalendarMonth(range.end);
  assertExpensesLoaded(ledger, firstMonth);
  return sortShardsByMonth(ledger.tables.expenses)
    .filter(([month]) => month >= firstMonth && month <= lastMonth)
    .map(([month, shard]) => {
      const expenses = sortShard(shard);
      if (month !== firstMonth && month !== lastMonth) return expenses;
      const inRange = expenses.filter((expense) => isInRange(expense.date, range));
      return inRange.length === expenses.length ? expenses : inRange;
    });
}

/** The expenses in `range`, newest first. */
export function listExpenses(ledger: Ledger, range: DayRange): Expense[] {
  return ([] as Expense[]).concat(...listExpensesByMonth(ledger, range));
}
