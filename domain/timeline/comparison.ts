import { addDays, type Day } from '../calendar/day';
import { addMonths, getMonthOfDay, listMonths, type Month } from '../calendar/month';
import { getEverydayTotal, getTotalsByMonth } from '../expenses/totals';
import { getUser, type Ledger } from '../ledger/ledger';
import { getAverageAmount, type MoneyUnit } from '../money/amount';
import { formatMoney } from '../money/format';
import type { TimelineEntry } from '../records/schema';

const WINDOW_MONTH_COUNT = 6;

interface MonthlyAverage {
  averageMinor: number;
  monthCount: number;
}

export interface SpendingComparison {
  before: MonthlyAverage;
  after: MonthlyAverage;
}

function getMonthlyAverage(ledger: Ledger, months: readonly Month[]): MonthlyAverage | null {
  if (months.length === 0) return null;
  const totals = months.map((month) => getEverydayTotal(ledger, month));
  return { averageMinor: getAverageAmount(totals), monthCount: months.length };
}

/**
 * Average everyday spending in up to six periods on each side of the start of a job or a move. A
 * period counts if it lies wholly on one side, has ended, and is not before the first expense.
 * Returns null for other kinds, and if either side has no such period.
 */
export function compareSpendingAroundEntry(
  ledger: Ledger,
  { kind, startDate }: TimelineEntry,
  today: Day,
): SpendingComparison | null {
  if (kind !== 'employment' && kind !== 'immigration') return null;
  const { monthStartDay } = getUser(ledger);
  const currentMonth = getMonthOfDay(today, monthStartDay);
  const [firstRecordedMonth = currentMonth] = getTotalsByMonth(ledger).keys();
  const listWindow = (firstMonth: Month): Month[] =>
    listMonths(firstMonth, addMonths(firstMonth, WINDOW_MONTH_COUNT - 1)).filter(
      (month) => month >= firstRecordedMonth && month < currentMonth,
    );

  const firstMonthBefore = addMonths(getMonthOfDay(startDate, monthStartDay), -WINDOW_MONTH_COUNT);
  const firstMonthAfter = addMonths(getMonthOfDay(addDays(startDate, -1), monthStartDay), 1);
  const before = getMonthlyAverage(ledger, listWindow(firstMonthBefore));
  const after = getMonthlyAverage(ledger, listWindow(firstMonthAfter));
  return before && after && { before, after };
}

export function describeComparison({ before, after }: SpendingComparison, unit: MoneyUnit): string {
  const differenceMinor = after.averageMinor - before.averageMinor;
  if (differenceMinor === 0) return 'The same each month afterwards';
  const difference = formatMoney(Math.abs(differenceMinor), unit);
  return `${difference} a month ${differenceMinor > 0 ? 'more' : 'less'} afterwards`;
}
