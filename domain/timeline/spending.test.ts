import fc from 'fast-check';

import { buildLedger } from '../../test/support/ledger';
import { addDays } from '../calendar/day';
import { filterExpenses } from '../expenses/filters';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { getRangeBreakdown, precedesRecords } from './spending';

test('categories are ranked by all their spending, events included', () => {
  const ledger = buildLedger({
    expenses: [
      { amountMinor: 300 },
      { amountMinor: 900, categoryId: DEFAULT_CATEGORIES.travel.id, eventId: 'trip' },
    ],
  });

  expect(getRangeBreakdown(ledger, { start: '2026-01-01', end: '2026-12-31' }).lines).toMatchObject(
    [
      { category: { name: 'Travel' }, amountMinor: 900 },
      { category: { name: 'Food' }, amountMinor: 300 },
    ],
  );
});

test('the total of any range equals that of the expense list', () => {
  const ledger = buildLedger({
    expenses: Array.from({ length: 200 }, (_, index) => ({
      date: addDays('2026-01-01', index),
      amountMinor: 100 + index,
      kind: index % 7 === 0 ? 'refund' : 'expense',
    })),
  });

  fc.assert(
    fc.property(fc.nat(220), fc.nat(120), (startOffset, dayCount) => {
      const start = addDays('2025-12-20', startOffset);
      const range = { start, end: addDays(start, dayCount) };
      expect(getRangeBreakdown(ledger, range).totalMinor).toBe(
        filterExpenses(ledger, range).allMinor,
      );
    }),
    { seed: 5 },
  );
});

test.each([
  ['2026-05-31', true],
  ['2026-06-01', false],
])('with a first expense in June, whether %s precedes the records is %s', (day, expected) => {
  expect(precedesRecords(buildLedger({ expenses: [{ date: '2026-06-15' }] }), day)).toBe(expected);
});
