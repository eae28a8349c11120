import type { Brand } from 'ts-brand';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and compares with `<`. */
export type Day = Brand<string, 'Day'>;

/** A range of days that includes both ends. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const MILLISECONDS_PER_DAY = 86_400_000;
export const ALL_TIME: DayRange = { start: '1900-01-01' as Day, end: '2999-12-31' as Day };

const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function convertUtcToDay(milliseconds: number): Day {
  return new Date(milliseconds).toISOString().slice(0, 10) as Day;
}

export function isDay(text: string): text is Day {
  if (!DAY_PATTERN.test(text) || !isInRange(text as Day, ALL_TIME)) return false;
  // `addMonthsToDay` clamps a day that its month lacks, such as 30 February.
  return getDayOfMonth(text as Day) <= 28 || addMonthsToDay(text as Day, 0) === text;
}

/** The day on which `time` falls in the device's time zone. */
export function getLocalDay(time: Date | number | string): Day {
  const date = new Date(time);
  return convertUtcToDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function getYear(dayOrMonth: string): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getYearRange(year: number): DayRange {
  return { start: `${year}-01-01` as Day, end: `${year}-12-31` as Day };
}

export function addDays(day: Day, dayCount: number): Day {
  return convertUtcToDay(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY);
}

/** Adds calendar months, clamping to the month's end: 31 January plus one month is 28 February. */
export function addMonthsToDay(day: Day, monthCount: number): Day {
  const year = getYear(day);
  const monthIndex = Number(day.slice(5, 7)) - 1 + monthCount;
  return convertUtcToDay(
    Math.min(Date.UTC(year, monthIndex, getDayOfMonth(day)), Date.UTC(year, monthIndex + 1, 0)),
  );
}

/** `to` minus `from`, in days. Negative when `to` is earlier. */
export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function isInRange(day: Day, range: DayRange): boolean {
  return day >= range.start && day <= range.end;
}
