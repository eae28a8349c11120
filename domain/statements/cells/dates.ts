import { addDays, type Day, isDay } from '../../calendar/day';
import { normalizeText } from '../../text/text';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell states in each order, or null where it is no real date. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTH_PREFIXES = [
  /^(jan|ene|gen|sty|tammi)/, /^(feb|fev|lut|helmi)/, /^(mar(?!ras)|maa|mrt|mrz|maer)/,
  /^(apr|avr|abr|kwi|huhti)/, /^(ma[yijg]|mei|touko)/, /^(jun|juin|giu|cze|kesa)/,
  /^(jul|juil|lug|lip|heina)/, /^(aug|aou|ago|sie|elo)/, /^(sep|set|wrz|syys)/,
  /^(o[cktu]t|paz|loka)/, /^(nov|lis|marras)/, /^(de[csz]|dic|gru|joulu)/,
]; // prettier-ignore

const MAX_DATE_LENGTH = 48;
const LAST_TWO_DIGIT_YEAR = 69;
const SPREADSHEET_EPOCH = '1899-12-30' as Day;
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;
const COMPACT_DATE = /^(\d{8})(\d{4}(\d\d)?(\.\d+)?)?\s*(\[.*\])?$/;
const TIME =
  /(t|,? (at )?|-)\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]m)? ?(z|utc|gmt|[a-z]{1,2}[esd]t)? ?([+-]\d\d(:?\d\d)?)?/;
const LEADING_WEEKDAY = /^[a-z]+\.?,? (?=\S+ \S+ \d{4}$|\d+[-/.]\d+[-/.]\d+$)/;
const THREE_PARTS = /^(\d{1,4}|[a-z]+)[-/., ]+(\d\d?|[a-z]+)[-/.,' ]+(\d{1,4})\.?$/;
const NO_READINGS: DateReadings = { DMY: null, MDY: null, YMD: null };

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  const century = Number(year) > LAST_TWO_DIGIT_YEAR ? '19' : '20';
  const fullYear = year.length <= 2 ? century + year.padStart(2, '0') : year;
  const monthNumber = Number(month) || MONTH_PREFIXES.findIndex((name) => name.test(month)) + 1;
  const day = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

function repeatReading(day: Day | null): DateReadings {
  return { DMY: day, MDY: day, YMD: day };
}

function readParts(first: string, second: string, third: string): DateReadings {
  if (/^[a-z]/.test(first)) return repeatReading(buildDay(third, first, second));
  if (first.length === 4) return repeatReading(buildDay(first, second, third));
  if (/^[a-z]/.test(second)) return repeatReading(buildDay(third, second, first));
  return {
    DMY: buildDay(third, second, first),
    MDY: buildDay(third, first, second),
    YMD: first.length === 2 ? buildDay(first, second, third) : null,
  };
}

/** Reads the day as written. A time and its zone are ignored. */
export function readDate(cell: string): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return NO_READINGS;
  const text = normalizeText(cell.normalize('NFKC'))
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th|er)\b| de\b|^'/g, '$1')
    .replace(/^(\d\d?)([a-z]{3})(\d+)$/, '$1 $2 $3')
    .trim()
    .replace(LEADING_WEEKDAY, '');
  if (SERIAL_DATE.test(text)) return repeatReading(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)));

  const digits = COMPACT_DATE.exec(text)?.[1];
  if (digits) {
    const day = buildDay(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    if (day) return repeatReading(day);
    return readParts(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4));
  }
  const [, first, second, third] = THREE_PARTS.exec(text) ?? [];
  return first && second && third ? readParts(first, second, third) : NO_READINGS;
}

export function hasReading({ DMY, MDY, YMD }: DateReadings): boolean {
  return (DMY ?? MDY ?? YMD) !== null;
}

/** Excludes a spreadsheet's serial number, which only a header can tell from an amount. */
export function isDateCell(cell: string): boolean {
  return !SERIAL_DATE.test(cell) && hasReading(readDate(cell));
}
