import { buildLedger } from '../../test/support/ledger';
import { getEverydayTotal, getSpendingTotals } from './totals';

test('a period’s total follows the month start day, both ends included', () => {
  const ledger = buildLedger({
    user: { monthStartDay: 25 },
    expenses: [
      { date: '2026-12-24', amountMinor: 1 },
      { date: '2026-12-25', amountMinor: 20 },
      { date: '2027-01-24', amountMinor: 300 },
      { date: '2027-01-25', amountMinor: 4000 },
    ],
  });
  expect(getEverydayTotal(ledger, '2026-12')).toBe(320);
});

test('an expense with an event and a vehicle is never everyday spending', () => {
  const ledger = buildLedger({
    expenses: [{ amountMinor: 100 }, { amountMinor: 5000, eventId: 'trip', vehicleId: 'car' }],
  });
  expect(getSpendingTotals(ledger, { start: '2026-06-01', end: '2026-06-30' })).toEqual({
    everydayMinor: 100,
    eventMinor: 5000,
    allMinor: 5100,
  });
});
