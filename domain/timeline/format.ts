import {
  addDays,
  addMonthsToDay,
  countDaysBetween,
  type Day,
  type DayRange,
} from '../calendar/day';
import { formatDay, formatDayRange } from '../calendar/format';
import { countMonthsBetween, getCalendarMonth } from '../calendar/month';
import type { TimelineEntry } from '../records/schema';
import { formatCount } from '../text/text';
import { getEntryRange, isOngoing } from './items';

const MIN_MONTH_COUNT = 2;

function countWholeMonths({ start, end }: DayRange): number {
  const dayAfterEnd = addDays(end, 1);
  const monthCount = countMonthsBetween(getCalendarMonth(start), getCalendarMonth(dayAfterEnd));
  return addMonthsToDay(start, monthCount) > dayAfterEnd ? monthCount - 1 : monthCount;
}

/** `9 days`, `5 months`, `3 years` or `3 years 2 months`. Both ends of `range` count. */
export function formatDuration(range: DayRange): string {
  const monthCount = countWholeMonths(range);
  if (monthCount < MIN_MONTH_COUNT) {
    return formatCount(countDaysBetween(range.start, range.end) + 1, 'day');
  }
  const months = formatCount(monthCount % 12, 'month');
  if (monthCount < 12) return months;
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}

/** `Since 3 Jun 2026` or `3 Jun to 9 Jun 2026`. The year of `contextDay` is left out. */
export function formatEntryDates(entry: TimelineEntry, today: Day, contextDay?: Day): string {
  return isOngoing(entry, today)
    ? `Since ${formatDay(entry.startDate, contextDay)}`
    : formatDayRange(getEntryRange(entry, today), contextDay);
}
