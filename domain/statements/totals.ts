import type { Day } from '../calendar/day';

/** Both sums are positive. The dates are null if there are no rows. */
export interface StatementTotals {
  outCount: number;
  outMinor: number;
  inCount: number;
  inMinor: number;
  firstDate: Day | null;
  lastDate: Day | null;
}

/** `getSignedMinor` is negative for money out. */
export function sumRows<Row extends { date: Day }>(
  rows: readonly Row[],
  getSignedMinor: (row: Row) => number,
): StatementTotals {
  const totals: StatementTotals = {
    outCount: 0,
    outMinor: 0,
    inCount: 0,
    inMinor: 0,
    firstDate: null,
    lastDate: null,
  };
  for (const row of rows) {
    const signedMinor = getSignedMinor(row);
    if (signedMinor < 0) {
      totals.outCount += 1;
      totals.outMinor -= signedMinor;
    } else {
      totals.inCount += 1;
      totals.inMinor += signedMinor;
    }
    if (totals.firstDate === null || row.date < totals.firstDate) totals.firstDate = row.date;
    if (totals.lastDate === null || row.date > totals.lastDate) totals.lastDate = row.date;
  }
  return totals;
}

export function countRows({ outCount, inCount }: StatementTotals): number {
  return outCount + inCount;
}
