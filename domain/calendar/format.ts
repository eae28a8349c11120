import dayjs from 'dayjs';

import { countDaysBetween, type Day, type DayRange, getYear } from './day';
import type { Month } from './month';

const NEARBY_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function formatWithOptionalYear(value: Day | Month, template: string, today?: Day): string {
  const isCurrentYear = today !== undefined && getYear(value) === getYear(today);
  return dayjs(value).format(isCurrentYear ? template : `${template} YYYY`);
}

/** `8 Jan 2027`, or `8 Jan` when `today` is given and is in the same year. */
export function formatDay(day: Day, today?: Day): string {
  return formatWithOptionalYear(day, 'D MMM', today);
}

/** `Friday 8 January 2027`, without the year when it is the year of `today`. */
export function formatLongDay(day: Day, today?: Day): string {
  return formatWithOptionalYear(day, 'dddd D MMMM', today);
}

/** `Yesterday`, `Today`, `Tomorrow`, or `Fri 8 Jan`. */
export function formatRelativeDay(day: Day, today: Day): string {
  return (
    NEARBY_DAY_NAMES.get(countDaysBetween(today, day)) ??
    formatWithOptionalYear(day, 'ddd D MMM', today)
  );
}

/** `25 Dec 2026 to 24 Jan 2027`, `3 Jun to 9 Jun 2026`, or one day when both ends are equal. */
export function formatDayRange({ start, end }: DayRange, today?: Day): string {
  if (start === end) return formatDay(start, today);
  const isWithinOneYear = getYear(start) === getYear(end);
  return `${formatDay(start, end)} to ${formatDay(end, isWithinOneYear ? today : undefined)}`;
}

/** `January 2027`, without the year when it is the year of `today`. */
export function formatMonth(month: Month, today?: Day): string {
  return formatWithOptionalYear(month, 'MMMM', today);
}

/** `Jan`. */
export function formatShortMonth(month: Month): string {
  return dayjs(month).format('MMM');
}
