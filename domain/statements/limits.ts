import { formatInteger } from '../text/text';
import { StatementError } from './StatementError';

const MAX_MEGABYTES = 25;
export const MAX_STATEMENT_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_STATEMENT_ROWS = 200_000;
const MAX_COLUMN_COUNT = 200;

const ADVICE = 'Download a shorter period, such as one year at a time.';

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_STATEMENT_BYTES) {
    throw new StatementError(`This file is larger than ${MAX_MEGABYTES} MB. ${ADVICE}`);
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new StatementError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Keep the date, description and amount, and save it again.`,
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_STATEMENT_ROWS) {
    throw new StatementError(
      `This file has more than ${formatInteger(MAX_STATEMENT_ROWS)} rows. ${ADVICE}`,
    );
  }
}
