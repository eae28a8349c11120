/** Prints as JSON what the app's reader finds in a statement file. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from '@waypurse/domain/collections/maps';
import { extractMerchantName } from '@waypurse/domain/imports/extractMerchantName';
import { divideAmount } from '@waypurse/domain/money/amount';
import { AMOUNT_DIGITS } from '@waypurse/domain/statements/cells/amounts';
import { DATE_ORDERS } from '@waypurse/domain/statements/cells/dates';
import { findMissingRole, readStatement } from '@waypurse/domain/statements/readStatement';
import { readTable } from '@waypurse/domain/statements/readTable';
import { assertByteCount } from '@waypurse/domain/statements/limits';
import { isUnreadable, SKIP_REASON_LABELS } from '@waypurse/domain/statements/reasons';
import type { Statement, StatementRow } from '@waypurse/domain/statements/statement';
import { sumRows } from '@waypurse/domain/statements/totals';

import { runSteps } from '../runSteps';

const USAGE =
  'Usage: npm run -s statement -- FILE [--date-order DMY|MDY|YMD] [--spending positive|negative] [--decimal-mark .|,] [--currency XXX]';

function parseChoice<Value extends string>(
  flag: string,
  text: string | undefined,
  choices: readonly Value[],
): Value | undefined {
  const value = choices.find((choice) => choice.toLowerCase() === text?.toLowerCase());
  if (text !== undefined && !value) {
    throw new Error(`--${flag} must be one of ${choices.join(' ')}, got "${text}"`);
  }
  return value;
}

function getHundredths({ amount }: StatementRow): number {
  return divideAmount(amount, 10 ** (AMOUNT_DIGITS - 2));
}

function describeUnreadable({ skipped }: Statement): string[] {
  return skipped
    .filter(isUnreadable)
    .map(
      ({ record, reason }) =>
        `Row ${record.rowNumber} is left out. ${SKIP_REASON_LABELS[reason]}: ${record.cells.join(' | ')}`,
    );
}

/** Covers the rows in `currencyFlag`, or else in the first row's currency. */
function buildReport(statement: Statement, currencyFlag: string | undefined): object {
  const rowsByCurrency = groupBy(
    statement.rows,
    (row) => row.currency ?? currencyFlag?.toUpperCase() ?? '',
  );
  const currencies = [...rowsByCurrency.keys()];
  const currency = parseChoice('currency', currencyFlag, currencies) ?? currencies[0] ?? '';
  const rows = rowsByCurrency.get(currency) ?? [];
  const ambiguous: string[] = statement.questions.map(({ topic }) => topic);
  if (currencies.length > 1 && !currencyFlag) ambiguous.push('mixedCurrencies');
  return {
    currency: currency || null,
    ...sumRows(rows, getHundredths),
    ambiguous,
    unreadable: describeUnreadable(statement),
    rows: rows.map(({ date, amount, text }) => ({
      date,
      amount: amount / 10 ** AMOUNT_DIGITS,
      merchant: extractMerchantName(text.party),
    })),
  };
}

function printStatement(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'decimal-mark': { type: 'string' },
      spending: { type: 'string' },
      currency: { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const layout = {
    dateOrder: parseChoice('date-order', values['date-order'], DATE_ORDERS),
    decimalMark: parseChoice('decimal-mark', values['decimal-mark'], ['.', ',']),
    signConvention: parseChoice('spending', values.spending, ['positive', 'negative']),
  };
  // npm runs scripts in the project's root, and passes the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', ...positionals);
  assertByteCount(statSync(filePath).size);

  const table = runSteps(readTable(readFileSync(filePath)));
  const statement = runSteps(readStatement(table, layout));
  const missingRole = findMissingRole(statement.columns);
  if (missingRole) throw new Error(`No ${missingRole} column was found. Name it in a header row.`);
  for (const warning of describeUnreadable(statement)) console.error(warning);
  console.log(JSON.stringify(buildReport(statement, values.currency), null, 2));
}

try {
  printStatement();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
