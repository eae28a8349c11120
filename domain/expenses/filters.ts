import { ALL_TIME, type Day, type DayRange } from '../calendar/day';
import { getMonthRange, type Month } from '../calendar/month';
import { getUser, type Ledger } from '../ledger/ledger';
import { groupByMerchant } from '../merchants/merchants';
import type { Expense } from '../records/schema';
import { normalizeText } from '../text/text';
import { type CostType, getCostType } from '../vehicles/costs';
import { isEverydayExpense, sumExpenses } from './amounts';
import { listExpensesByMonth } from './queries';
import { searchExpenses } from './search';
import type { SpendingTotals } from './totals';

export interface PeriodFilter {
  /** A period by the user's month start day. It takes precedence over `start` and `end`. */
  month?: Month;
  start?: Day;
  end?: Day;
}

/** Every criterion is optional. The empty filter matches the whole history. */
export interface ExpenseFilter extends PeriodFilter {
  categoryId?: string;
  eventId?: string;
  isEverydayOnly?: boolean;
  /** Expenses that are linked to any event. */
  isEventOnly?: boolean;
  vehicleId?: string;
  /** A vehicle's expense without a cost type counts as `other`. */
  vehicleCostType?: CostType;
  /** One merchant, in any of its spellings. */
  merchant?: string;
  search?: string;
}

export interface FilteredExpenses extends SpendingTotals {
  /** Newest first. */
  expenses: readonly Expense[];
}

export function getFilterRange(filter: PeriodFilter, monthStartDay: number): DayRange {
  return filter.month
    ? getMonthRange(filter.month, monthStartDay)
    : { start: filter.start ?? ALL_TIME.start, end: filter.end ?? ALL_TIME.end };
}

function selectMerchant(expenses: readonly Expense[], merchant?: string): readonly Expense[] {
  return merchant ? (groupByMerchant(expenses).get(normalizeText(merchant)) ?? []) : expenses;
}

function matchesLinks(expense: Expense, filter: ExpenseFilter): boolean {
  return (
    (!filter.categoryId || expense.categoryId === filter.categoryId) &&
    (!filter.eventId || expense.eventId === filter.eventId) &&
    (!filter.vehicleId || expense.vehicleId === filter.vehicleId) &&
    (!filter.vehicleCostType ||
      (expense.vehicleId !== null && getCostType(expense) === filter.vehicleCostType)) &&
    (!filter.isEverydayOnly || isEverydayExpense(expense)) &&
    (!filter.isEventOnly || !isEverydayExpense(expense))
  );
}

export function filterExpenses(ledger: Ledger, filter: ExpenseFilter): FilteredExpenses {
  const range = getFilterRange(filter, getUser(ledger).monthStartDay);
  const matchesByMonth = listExpensesByMonth(ledger, range).map((monthExpenses) =>
    searchExpenses(selectMerchant(monthExpenses, filter.merchant), filter.search ?? ''),
  );
  const expenses = ([] as Expense[])
    .concat(...matchesByMonth)
    .filter((expense) => matchesLinks(expense, filter));
  const allMinor = sumExpenses(expenses);
  const eventMinor = sumExpenses(expenses.filter((expense) => !isEverydayExpense(expense)));
  return { expenses, allMinor, eventMinor, everydayMinor: allMinor - eventMinor };
}

/** A partial ledger always has one: it is partial because older expenses are still being read. */
export function hasAnyExpense(ledger: Ledger): boolean {
  const shards = [...ledger.tables.expenses.values()];
  return ledger.partial !== undefined || shards.some((shard) => shard.size > 0);
}
