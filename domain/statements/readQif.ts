import { forEachInSteps, type Steps } from '../collections/steps';
import { cleanCell } from './cells/words';
import { assertRowCount } from './limits';
import { StatementError } from './StatementError';
import { createFixedTable, type Table, type TableRecord } from './table';

const ROLES = ['date', 'amount', 'payee', 'note', 'category', 'type', 'account'] as const;
const TRANSACTION_SECTION = /^!type: ?(bank|cash|ccard|credit card|oth [al])/i;
const ACCOUNT_SECTION = /^!account/i;
const INVESTMENT_SECTION = /^!type: ?invst/i;

/** A split's parts are not read, as the record's own amount is their total. */
function toCells(fields: ReadonlyMap<string, string>, accountName: string): string[] {
  const category = fields.get('L') ?? '';
  const isTransfer = category.startsWith('[');
  return [
    fields.get('D'),
    fields.get('T') ?? fields.get('U'),
    fields.get('P'),
    fields.get('M'),
    isTransfer ? '' : category,
    isTransfer ? 'Internal transfer' : '',
    accountName,
  ].map((cell) => cell ?? '');
}

/** Reads QIF, in which a line's first character names its field and `^` ends a record. */
export function* readQif(text: string): Steps<Table> {
  const records: TableRecord[] = [];
  const fields = new Map<string, string>();
  let section = '';
  let accountName = '';

  function finishRecord(): void {
    if (fields.size === 0) return;
    if (INVESTMENT_SECTION.test(section)) {
      throw new StatementError(
        'This QIF file holds investment trades. Export only your bank, cash and card accounts.',
      );
    }
    if (ACCOUNT_SECTION.test(section)) accountName = fields.get('N') ?? '';
    if (TRANSACTION_SECTION.test(section)) {
      records.push({ rowNumber: records.length + 1, cells: toCells(fields, accountName) });
      assertRowCount(records.length);
    }
    fields.clear();
  }

  yield* forEachInSteps(text.matchAll(/[^\n]+/g), ([match]) => {
    const line = cleanCell(match);
    const code = line.charAt(0).toUpperCase();
    // A second date means that the `^` before it is missing.
    if (code === '^' || code === '!' || (code === 'D' && fields.has('D'))) finishRecord();
    if (/^!(type|account)/i.test(line)) section = line;
    else if (/[A-Z]/.test(code) && !fields.has(code)) fields.set(code, line.slice(1).trim());
  });
  finishRecord();
  return createFixedTable('qif', ROLES, records);
}
