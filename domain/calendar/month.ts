import type { Brand } from 'ts-brand';

import { addDays, addMonthsToDay, type Day, type DayRange, getDayOfMonth, getYear } from './day';

/** `YYYY-MM`: the period that starts in that calendar month, on the user's `monthStartDay`. */
export type Month = Brand<string, 'Month'>;

export function getCalendarMonth(day: Day): Month {
  return day.slice(0, 7) as Month;
}

export function addMonths(month: Month, monthCount: number): Month {
  return getCalendarMonth(addMonthsToDay(getMonthStart(month, 1), monthCount));
}

/** The period that contains `day`. With `monthStartDay` 25, 6 January 2027 is in `2026-12`. */
export function getMonthOfDay(day: Day, monthStartDay: number): Month {
  const calendarMonth = getCalendarMonth(day);
  return getDayOfMonth(day) >= monthStartDay ? calendarMonth : addMonths(calendarMonth, -1);
}

function getMonthStart(month: Month, monthStartDay: number): Day {
  return `${month}-${String(monthStartDay).padStart(2, '0')}` as Day;
}

export function getMonthRange(month: Month, monthStartDay: number): DayRange {
  const start = getMonthStart(month, monthStartDay);
  return { start, end: addDays(addMonthsToDay(start, 1), -1) };
}

/** The range of the period that contains `day`. */
export function getMonthRangeOfDay(day: Day, monthStartDay: number): DayRange {
  return getMonthRange(getMonthOfDay(day, monthStartDay), monthStartDay);
}

/** `to` minus `from`, in months. Negative when `to` is earlier. */
export function countMonthsBetween(from: Month, to: Month): number {
  return (getYear(to) - getYear(from)) * 12 + Number(to.slice(5)) - Number(from.slice(5));
}

/** Every month from `first` to `last`, both included, oldest first. */
export function listMonths(first: Month, last: Month): Month[] {
  return Array.from({ length: countMonthsBetween(first, last) + 1 }, (_, index) =>
    addMonths(first, index),
  );
}

/** The `monthCount` months of which `last` is the last, oldest first. */
export function listMonthsEndingWith(last: Month, monthCount: number): Month[] {
  return listMonths(addMonths(last, 1 - monthCount), last);
}
