import { getBudgetSummary } from '../budgets/summary';
import { addDays, type Day, isInRange } from '../calendar/day';
import { getMonthOfDay, getMonthRange, type Month } from '../calendar/month';
import { getEverydayTotal, getTotalsByMonth } from '../expenses/totals';
import { getUser, type Ledger, listRows } from '../ledger/ledger';
import { divideAmount, sumAmounts } from '../money/amount';
import { type BillCounts, countBillsByTimeliness } from '../reminders/timeliness';
import { isBeforeFirstExpense, listBaselineMonths } from './baseline';

export const MAX_POINTS = { budgets: 40, spending: 30, bills: 20, saving: 10 } as const;
export const BILL_DAY_COUNT = 90;

const POINTS_WITHOUT_BUDGETS = 20;
/** The spending part is zero from this fraction above the average. */
const MAX_EXCESS = 0.5;
/** A sum that is exactly a half can fall just below it in floating point. */
const ROUNDING_TOLERANCE = 1e-12;

export type HealthPartName = keyof typeof MAX_POINTS;

/** Each part's `points` is unrounded. */
export interface HealthScore {
  /** An integer from 0 to 100. */
  score: number;
  budgets: { points: number; limitCount: number; overCount: number };
  /** `averageMinor` is null when there is no earlier month. */
  spending: { points: number; spentMinor: number; averageMinor: number | null };
  bills: { points: number } & BillCounts;
  saving: { points: number };
}

function scoreBudgets(ledger: Ledger, month: Month): HealthScore['budgets'] {
  const { lines } = getBudgetSummary(ledger, month);
  const limitCount = lines.length;
  const overCount = lines.filter(({ state }) => state === 'over').length;
  const points =
    limitCount === 0
      ? POINTS_WITHOUT_BUDGETS
      : (MAX_POINTS.budgets * (limitCount - overCount)) / limitCount;
  return { points, limitCount, overCount };
}

/** How far `amount` is above `baseline`, as a fraction of it. */
function getExcess(amount: number, baseline: number): number {
  if (amount <= Math.max(baseline, 0)) return 0;
  return baseline > 0 ? (amount - baseline) / baseline : Infinity;
}

function scoreSpending(ledger: Ledger, month: Month): HealthScore['spending'] {
  const spentMinor = getEverydayTotal(ledger, month);
  const months = listBaselineMonths(month).filter(
    (earlier) => !isBeforeFirstExpense(ledger, earlier),
  );
  if (months.length === 0) return { points: MAX_POINTS.spending, spentMinor, averageMinor: null };

  const baselineMinor = sumAmounts(months, (earlier) => getEverydayTotal(ledger, earlier));
  // Compared with the sum, because the average is rounded.
  const excess = getExcess(spentMinor * months.length, baselineMinor);
  return {
    points: MAX_POINTS.spending * Math.max(1 - excess / MAX_EXCESS, 0),
    spentMinor,
    averageMinor: divideAmount(baselineMinor, months.length),
  };
}

function scoreBills(ledger: Ledger, today: Day): HealthScore['bills'] {
  const range = { start: addDays(today, -BILL_DAY_COUNT), end: today };
  const counts = countBillsByTimeliness(ledger, range, today);
  const billCount = counts.onTimeCount + counts.lateCount;
  const onTimeShare = billCount === 0 ? 1 : counts.onTimeCount / billCount;
  return { points: MAX_POINTS.bills * onTimeShare, ...counts };
}

function scoreSaving(ledger: Ledger, month: Month): HealthScore['saving'] {
  const range = getMonthRange(month, getUser(ledger).monthStartDay);
  const hasContribution = listRows(ledger, 'contributions').some(
    ({ amountMinor, date }) => amountMinor > 0 && isInRange(date, range),
  );
  return { points: hasContribution ? MAX_POINTS.saving : 0 };
}

/** Null until the account has an everyday expense. It accepts a partial ledger. */
export function getHealthScore(ledger: Ledger, today: Day): HealthScore | null {
  if (getTotalsByMonth(ledger).size === 0) return null;
  const month = getMonthOfDay(today, getUser(ledger).monthStartDay);
  const parts = {
    budgets: scoreBudgets(ledger, month),
    spending: scoreSpending(ledger, month),
    bills: scoreBills(ledger, today),
    saving: scoreSaving(ledger, month),
  };
  const points = Object.values(parts).reduce((sum, part) => sum + part.points, 0);
  return { score: Math.round(points + ROUNDING_TOLERANCE), ...parts };
}
