import fc from 'fast-check';
import Papa from 'papaparse';

import { buildLedger } from '../../test/support/ledger';
import { ALL_TIME } from '../calendar/day';
import { escapeCell, unescapeCell } from './columns';
import { generateCsv } from './csv';
import { getExportRange } from './periods';

function exportRows(tables, range = ALL_TIME) {
  const text = [...generateCsv(buildLedger(tables), range)].join('');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the file starts with a byte order mark and ends its lines with CRLF', () => {
  expect([...generateCsv(buildLedger(), ALL_TIME)].join('')).toMatch(/^\ufeffDate,.*,Id\r\n$/);
});

test('money out is negative, and refunds and income are positive', () => {
  const rows = exportRows({
    expenses: [
      { amountMinor: 435, date: '2026-05-01' },
      { amountMinor: 200, date: '2026-05-02', kind: 'refund' },
    ],
    incomes: [{ amountMinor: 240_000, date: '2026-05-03' }],
  });
  expect(rows).toMatchObject([
    { Type: 'Expense', Amount: '-4.35' },
    { Type: 'Refund', Amount: '2.00' },
    { Type: 'Income', Amount: '2400.00' },
  ]);
});

test('a foreign amount has the decimals of its own currency', () => {
  const expense = { foreignAmountMinor: 860, foreignCurrency: 'JPY', exchangeRate: '0.0052' };
  expect(exportRows({ expenses: [expense] })).toMatchObject([
    { 'Foreign amount': '-860', 'Foreign currency': 'JPY', 'Exchange rate': '0.0052' },
  ]);
});

test('a month follows the month start day, and is listed oldest first', () => {
  const dates = ['2027-01-25', '2027-01-24', '2026-12-24', '2026-12-25'];
  const range = getExportRange('thisMonth', '2027-01-06', 25);
  const rows = exportRows({ expenses: dates.map((date) => ({ date })) }, range);
  expect(rows.map((row) => row.Date)).toEqual(['2026-12-25', '2027-01-24']);
});

test('a note keeps its commas, quotes and line breaks', () => {
  const note = 'Tea, "builder’s"\nand cake';
  expect(exportRows({ expenses: [{ note }] })).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '+44 Cabs', '-Zero', '@home', ' =1', '\t=1', "'=1+1"])(
  'the merchant %j stays text in a spreadsheet',
  (merchant) => {
    expect(exportRows({ expenses: [{ merchant }] })).toMatchObject([{ Merchant: `'${merchant}` }]);
  },
);

test('an apostrophe that belongs to a name is exported as it is', () => {
  expect(escapeCell("'t Hoekje")).toBe("'t Hoekje");
});

test('unescapeCell reverses escapeCell for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@ \ta1") });
  fc.assert(
    fc.property(text, (value) => unescapeCell(escapeCell(value)) === value),
    { seed: 1, numRuns: 1000 },
  );
});
