import { type DayRange, getDayOfMonth } from '../calendar/day';
import { addMonths, type Month } from '../calendar/month';
import { addToTotal, getOrInsert, memoizeByIdentity } from '../collections/maps';
import type { Steps } from '../collections/steps';
import { type CategoryTotals, getUser, type Ledger, type Shard } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Expense } from '../records/schema';
import { compareStrings } from '../text/text';
import { getSignedAmount, isEverydayExpense, sumExpenses } from './amounts';
import { listExpensesByMonth } from './queries';

export interface SpendingTotals {
  everydayMinor: number;
  eventMinor: number;
  allMinor: number;
}

/** Everyday spending by period, oldest first. A period without an everyday expense is absent. */
export type TotalsByMonth = ReadonlyMap<Month, CategoryTotals>;

const summarizeMonth = memoizeByIdentity((expenses: readonly Expense[]) => ({
  everydayMinor: sumExpenses(expenses.filter(isEverydayExpense)),
  allMinor: sumExpenses(expenses),
}));

export function getSpendingTotals(ledger: Ledger, range: DayRange): SpendingTotals {
  const summaries = listExpensesByMonth(ledger, range).map(summarizeMonth);
  const everydayMinor = sumAmounts(summaries, (summary) => summary.everydayMinor);
  const allMinor = sumAmounts(summaries, (summary) => summary.allMinor);
  return { everydayMinor, eventMinor: allMinor - everydayMinor, allMinor };
}

/** A calendar month's everyday spending, divided between the two periods that it overlaps. */
function splitShard(month: Month, shard: Shard<Expense>, monthStartDay: number): TotalsByMonth {
  const beforeStart = new Map<string, number>();
  const fromStart = new Map<string, number>();
  for (const expense of shard.values()) {
    if (!isEverydayExpense(expense)) continue;
    const totals = getDayOfMonth(expense.date) < monthStartDay ? beforeStart : fromStart;
    addToTotal(totals, expense.categoryId, getSignedAmount(expense));
  }
  return new Map([
    [addMonths(month, -1), beforeStart],
    [month, fromStart],
  ]);
}

const getSplitsByStartDay = memoizeByIdentity<Shard<Expense>, Map<number, TotalsByMonth>>(
  () => new Map(),
);

function getShardTotals(ledger: Ledger, shardKey: string, shard: Shard<Expense>): TotalsByMonth {
  const { monthStartDay } = getUser(ledger);
  return getOrInsert(getSplitsByStartDay(shard), monthStartDay, () =>
    splitShard(shardKey as Month, shard, monthStartDay),
  );
}

/** Sums one month in each step, after which `getTotalsByMonth` only has to merge the results. */
export function* prepareTotalsByMonth(ledger: Ledger): Steps<void> {
  for (const [shardKey, shard] of ledger.tables.expenses) {
    getShardTotals(ledger, shardKey, shard);
    yield;
  }
}

/** Covers the whole history, on a partial ledger too. */
export const getTotalsByMonth = memoizeByIdentity((ledger: Ledger): TotalsByMonth => {
  const loadedTotals = new Map<Month, Map<string, number>>();
  for (const [shardKey, shard] of ledger.tables.expenses) {
    for (const [month, shardTotals] of getShardTotals(ledger, shardKey, shard)) {
      if (shardTotals.size === 0) continue;
      const totals = getOrInsert(loadedTotals, month, () => new Map());
      shardTotals.forEach((amount, categoryId) => addToTotal(totals, categoryId, amount));
    }
  }
  // A stored total replaces that of the one period whose expenses are only partly loaded.
  const merged = new Map([...loadedTotals, ...(ledger.partial?.storedTotals ?? [])]);
  return new Map([...merged].sort(([left], [right]) => compareStrings(left, right)));
});

/** Everyday spending in the period `month`, by category id. */
export function getCategoryTotals(ledger: Ledger, month: Month): CategoryTotals {
  return getTotalsByMonth(ledger).get(month) ?? new Map();
}

/** Everyday spending in the period `month`. */
export function getEverydayTotal(ledger: Ledger, month: Month): number {
  return sumAmounts(getCategoryTotals(ledger, month).values(), (amount) => amount);
}
