const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The form in which search and merchant grouping compare text: no case, accents or spare spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Code-unit order, which is chronological for days, months and instants. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Alphabetical order for short lists of names. */
export function compareNames(left: string, right: string): number {
  return compareStrings(normalizeText(left), normalizeText(right));
}

/** `12000` → `12,000`. */
export function formatInteger(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `(1, 'expense')` → `1 expense`; `(2, 'entry', 'entries')` → `2 entries`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds down, so that only a `fraction` of 1 is 100. */
export function toWholePercent(fraction: number): number {
  return Math.floor(fraction * 100);
}

/** Trims typed text. Blank text is stored as null. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
