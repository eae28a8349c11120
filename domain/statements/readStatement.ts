import type { Day } from '../calendar/day';
import { divideAmount } from '../money/amount';
import { DEFAULT_CURRENCY_CODE, getCurrency } from '../money/currency';
import { forEachInSteps, type Steps } from '../collections/steps';
import { findDateOrder } from './conventions/dateOrder';
import { findDecimalMark } from './conventions/decimalMark';
import type { Finding } from './conventions/finding';
import { findSigns } from './conventions/signs';
import { findNamedRole, MINOR_UNIT_NAME, normalizeName } from './csv/headerNames';
import { createCurrencyReader } from './currencies';
import { createFeeReader } from './fees';
import { readMovements } from './movements';
import { type Entry, readEntries } from './readEntries';
import { readRowText } from './rowText';
import type { Conventions, Layout, Question, Statement, StatementRow } from './statement';
import { type ColumnIndexes, findRole, getCell, type Table } from './table';

function applyCorrections(detected: ColumnIndexes, roles: Layout['roles'] = {}): ColumnIndexes {
  const columns = { ...detected };
  for (const [key, role] of Object.entries(roles)) {
    const previousRole = findRole(columns, Number(key));
    if (previousRole) columns[previousRole] = undefined;
    if (role) columns[role] = Number(key);
  }
  return columns;
}

/** The role without which no row can be read, if no column has it. */
export function findMissingRole({
  date,
  amount,
  debit,
  credit,
}: ColumnIndexes): 'date' | 'amount' | null {
  if (date === undefined) return 'date';
  return (amount ?? debit ?? credit) === undefined ? 'amount' : null;
}

function hasKnownSides(
  { header }: Table,
  { debit, credit }: ColumnIndexes,
  { roles }: Layout,
): boolean {
  return [debit, credit].some(
    (index) => index !== undefined && Boolean(roles?.[index] ?? findNamedRole(header[index] ?? '')),
  );
}

function convertToMajor(amount: number, currency = DEFAULT_CURRENCY_CODE): number {
  return divideAmount(amount, 10 ** getCurrency(currency).digits);
}

/**
 * Interprets a table as transactions.
 * @param layout The user's choices. They override what is inferred, unless the file rules them out.
 * @throws StatementError if the file contradicts itself.
 */
export function* readStatement(table: Table, layout: Layout = {}): Steps<Statement> {
  const columns = applyCorrections(table.columns, layout.roles);
  const { entries, skipped } = yield* readEntries(table, columns);
  const questions: Question[] = [];

  function resolveConvention<Topic extends keyof Conventions>(
    topic: Topic,
    finding: Finding<Conventions[Topic]>,
  ): Conventions[Topic] {
    const answer = finding.validValues.find((value) => value === layout[topic]);
    if (finding.examples.length > 0 && !answer) {
      const examples = finding.examples.map(({ entry, cell }) => ({
        party: readRowText(entry, columns, false).party,
        cell,
      }));
      questions.push({ topic, examples });
    }
    return answer ?? finding.value;
  }

  const dates = yield* findDateOrder(entries, columns.date);
  const dateOrder = resolveConvention('dateOrder', dates);
  const getDate = ({ dates: readings }: Entry): Day => readings[dateOrder ?? 'YMD'] as Day;
  const [firstDate = '', lastDate = ''] = [...entries.slice(0, 1), ...entries.slice(-1)].map(
    getDate,
  );
  const marks = yield* findDecimalMark(entries, table.format);
  const decimalMark = resolveConvention('decimalMark', marks);
  const movements = yield* readMovements(entries, {
    decimalMark,
    directionIndex: columns.direction,
    areSidesKnown: hasKnownSides(table, columns, layout),
    areDatesAscending: firstDate <= lastDate,
  });
  const signs = yield* findSigns(movements, table.format);
  const signConvention = resolveConvention('signConvention', signs);

  const amountName = table.header[columns.amount ?? columns.debit ?? -1] ?? '';
  const hasMinorUnits = MINOR_UNIT_NAME.test(normalizeName(amountName));
  const readFee = createFeeReader(movements, amountName);
  const readCurrencies = createCurrencyReader(table, columns);
  const rows: StatementRow[] = [];
  let currencyCandidates: readonly string[] = [];
  yield* forEachInSteps(movements, (movement) => {
    const { entry } = movement;
    const { record } = entry;
    const direction = signs.getDirection(movement, signConvention);
    if (!direction) return skipped.push({ record, reason: 'badDirection' });
    const amount = direction * Math.abs(movement.value) - readFee(movement, direction > 0);
    if (amount === 0) return skipped.push({ record, reason: 'zero' });

    const currencies = readCurrencies(entry);
    if (currencies.length === 0 && getCell(record, columns.currency) !== '') {
      return skipped.push({ record, reason: 'badCurrency' });
    }
    if (currencies.length > 1) currencyCandidates = currencies;
    return rows.push({
      record,
      date: getDate(entry),
      amount: hasMinorUnits ? convertToMajor(amount, currencies[0]) : amount,
      currency: currencies.length === 1 ? (currencies[0] ?? null) : null,
      text: readRowText(entry, columns, amount > 0),
    });
  });

  const conventions = { dateOrder, decimalMark, signConvention };
  const validConventions = {
    dateOrder: dates.validValues,
    decimalMark: marks.validValues,
    signConvention: signs.validValues,
  };
  return {
    table,
    columns,
    rows,
    skipped,
    questions,
    conventions,
    validConventions,
    currencyCandidates,
  };
}
