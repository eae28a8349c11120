import type { Day } from '../calendar/day';
import { addMonths, getMonthOfDay, listMonthsEndingWith, type Month } from '../calendar/month';
import { addToTotal } from '../collections/maps';
import { sumAmounts } from '../money/amount';
import type { Contribution } from '../records/schema';

const PACE_MONTH_COUNT = 3;

/** A monthly rate as an exact fraction, so that a projection never divides by a rounded amount. */
export interface Pace {
  totalMinor: number;
  monthCount: number;
}

/** Contributions less withdrawals, for each period that has either. */
export function sumContributionsByMonth(
  contributions: readonly Contribution[],
  monthStartDay: number,
): Map<Month, number> {
  const totals = new Map<Month, number>();
  for (const { date, amountMinor } of contributions) {
    addToTotal(totals, getMonthOfDay(date, monthStartDay), amountMinor);
  }
  return totals;
}

/**
 * The window is three months. It ends with the current month only once that has a contribution, so
 * the pace does not drop before pay day. Months before the first contribution are not counted.
 */
export function getPace(
  contributions: readonly Contribution[],
  today: Day,
  monthStartDay: number,
): Pace {
  const totals = sumContributionsByMonth(contributions, monthStartDay);
  const currentMonth = getMonthOfDay(today, monthStartDay);
  const lastMonth = totals.has(currentMonth) ? currentMonth : addMonths(currentMonth, -1);
  const [firstContributionMonth = lastMonth] = [...totals.keys()].sort();
  const months = listMonthsEndingWith(lastMonth, PACE_MONTH_COUNT).filter(
    (month) => month >= firstContributionMonth,
  );
  return {
    totalMinor: sumAmounts(months, (month) => totals.get(month) ?? 0),
    monthCount: Math.max(months.length, 1),
  };
}
