import { type Day, type DayRange, getYear } from '../calendar/day';
import { formatDayRange, formatMonth, formatShortMonth } from '../calendar/format';
import { addMonths, getMonthOfDay, getMonthRange, type Month } from '../calendar/month';
import type { ExpenseFilter } from '../expenses/filters';

/** The first and the last of the user's months that a range touches. */
export interface MonthSpan {
  first: Month;
  last: Month;
}

export function getSpanRange({ first, last }: MonthSpan, monthStartDay: number): DayRange {
  return {
    start: getMonthRange(first, monthStartDay).start,
    end: getMonthRange(last, monthStartDay).end,
  };
}

/** `monthCount` whole months, of which `lastMonth` is the last. */
export function getRangeOfMonths(
  lastMonth: Month,
  monthCount: number,
  monthStartDay: number,
): DayRange {
  return getSpanRange(
    { first: addMonths(lastMonth, 1 - monthCount), last: lastMonth },
    monthStartDay,
  );
}

export function getMonthSpan({ start, end }: DayRange, monthStartDay: number): MonthSpan {
  return { first: getMonthOfDay(start, monthStartDay), last: getMonthOfDay(end, monthStartDay) };
}

/** The filter of `range`, by month if the range is exactly one. */
export function getRangeFilter(range: DayRange, monthStartDay: number): ExpenseFilter {
  const month = getMonthOfDay(range.start, monthStartDay);
  const { start, end } = getMonthRange(month, monthStartDay);
  return start === range.start && end === range.end ? { month } : range;
}

/** `January 2027`, or `Nov 2026 to Jan 2027`. */
export function describeMonthSpan({ first, last }: MonthSpan): string {
  if (first === last) return formatMonth(first);
  return [first, last].map((month) => `${formatShortMonth(month)} ${getYear(month)}`).join(' to ');
}

/** `January` for a calendar month, and otherwise `25 Dec 2026 to 24 Jan 2027`. */
export function describeRange(range: DayRange, today: Day): string {
  const { month } = getRangeFilter(range, 1);
  return month ? formatMonth(month, today) : formatDayRange(range, today);
}
