import { countMonthsBetween, listMonthsEndingWith, type Month } from '../calendar/month';
import { getEverydayTotal } from '../expenses/totals';
import type { Ledger } from '../ledger/ledger';
import { isBeforeFirstExpense } from './baseline';
import type { MonthSpan } from './period';

export interface TrendPoint {
  month: Month;
  /** Everyday spending. Null before the month of the first everyday expense. */
  spentMinor: number | null;
}

const SHORT_TREND_MONTH_COUNT = 6;
const LONG_TREND_MONTH_COUNT = 12;

/** The six months that end with the span, or twelve if the span is longer than six. */
export function listTrendMonths({ first, last }: MonthSpan): Month[] {
  const isShort = countMonthsBetween(first, last) < SHORT_TREND_MONTH_COUNT;
  const monthCount = isShort ? SHORT_TREND_MONTH_COUNT : LONG_TREND_MONTH_COUNT;
  return listMonthsEndingWith(last, monthCount);
}

export function getTrend(ledger: Ledger, span: MonthSpan): TrendPoint[] {
  return listTrendMonths(span).map((month) => ({
    month,
    spentMinor: isBeforeFirstExpense(ledger, month) ? null : getEverydayTotal(ledger, month),
  }));
}
