import { randomUUID } from 'node:crypto';

import { buildLedger } from '../../test/support/ledger';
import { buildDraft, importStatement } from '../../test/support/statements';
import { ALL_TIME } from '../calendar/day';
import { generateCsv } from '../export/csv';

const [categoryId, eventId, vehicleId, splitId] = Array.from({ length: 4 }, () => randomUUID());
const ledger = buildLedger({
  categories: [{ id: categoryId, name: '=Pets' }],
  events: [{ id: eventId }],
  vehicles: [{ id: vehicleId }],
  expenses: [
    { merchant: '=1+1', note: 'Two\nlines, "quoted"\tand tabbed', categoryId },
    { merchant: 'CARD PAYMENT TO SHOP 0412', eventId },
    { merchant: 'Opening balance', vehicleId, vehicleCostType: 'fuel' },
    { merchant: 'Transfer to savings', splitId },
    { merchant: 'Transfer to savings', splitId },
    { note: 'No merchant', kind: 'refund' },
    { foreignAmountMinor: 7125, foreignCurrency: 'KWD', exchangeRate: '1.175' },
  ],
  incomes: [{ source: '@Work', note: '-refund' }],
});

function exportCsv(source) {
  return [...generateCsv(source, ALL_TIME)].join('');
}

test('an export imports into a new account unchanged', () => {
  const csv = exportCsv(ledger);
  expect(exportCsv(importStatement(buildLedger(), csv))).toBe(csv);
});

test('an export adds nothing to the account that it came from', () => {
  expect(buildDraft(ledger, exportCsv(ledger)).plan.rows).toEqual([]);
});

test('an export with three decimals is read without a question', () => {
  const user = { currency: 'KWD', minorDigits: 3 };
  const csv = exportCsv(buildLedger({ user, expenses: [{ amountMinor: 7125 }] }));
  expect(buildDraft(buildLedger({ user }), csv).plan.rows).toMatchObject([{ amountMinor: 7125 }]);
});

test('a row copied in a spreadsheet is a new row', () => {
  const source = buildLedger({ expenses: [{ merchant: 'Kiosk' }] });
  const [header, line] = exportCsv(source).split('\r\n');
  expect(buildDraft(source, [header, line, line]).plan.rows).toMatchObject([{ merchant: 'Kiosk' }]);
});
