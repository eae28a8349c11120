import { type Day, type DayRange, isInRange } from '../calendar/day';
import { getCalendarMonth } from '../calendar/month';
import {
  buildCategoryBreakdown,
  type CategoryBreakdown,
  sumByCategory,
} from '../categories/breakdown';
import { addToTotal, memoizeByIdentity } from '../collections/maps';
import { assertExpensesLoaded, type Ledger, type Shard } from '../ledger/ledger';
import type { Expense } from '../records/schema';

const summarizeShard = memoizeByIdentity((shard: Shard<Expense>) => sumByCategory(shard.values()));

/**
 * All spending in `range`. Only its first and last months are scanned; the others have cached
 * summaries. It reads the shards directly, because `listExpensesByMonth` would first sort each one.
 */
export function getRangeBreakdown(ledger: Ledger, range: DayRange): CategoryBreakdown {
  const firstMonth = getCalendarMonth(range.start);
  const lastMonth = getCalendarMonth(range.end);
  assertExpensesLoaded(ledger, firstMonth);
  const totals = new Map<string, number>();
  for (const [month, shard] of ledger.tables.expenses) {
    if (month < firstMonth || month > lastMonth) continue;
    const monthTotals =
      month === firstMonth || month === lastMonth
        ? sumByCategory([...shard.values()].filter(({ date }) => isInRange(date, range)))
        : summarizeShard(shard);
    monthTotals.forEach((amountMinor, categoryId) => addToTotal(totals, categoryId, amountMinor));
  }
  return buildCategoryBreakdown(ledger, totals);
}

/** Whether `day` is before the month of the first expense, so that its spending is unknown. */
export function precedesRecords(ledger: Ledger, day: Day): boolean {
  const dayMonth = getCalendarMonth(day);
  return [...ledger.tables.expenses].every(
    ([month, shard]) => shard.size === 0 || month > dayMonth,
  );
}
