import { buildLedger } from '../../test/support/ledger';
import { compareSpendingAroundEntry } from './comparison';

const TODAY = '2027-01-08';
const ledger = buildLedger({
  expenses: [
    { date: '2026-08-05', amountMinor: 1000 },
    { date: '2026-09-05', amountMinor: 3000 },
    { date: '2026-10-05', amountMinor: 11_000 },
    { date: '2026-11-05', amountMinor: 4000 },
    { date: '2026-12-05', amountMinor: 6000 },
    { date: '2026-12-06', amountMinor: 90_000, eventId: 'trip' },
    { date: '2027-01-05', amountMinor: 50 },
  ],
});

test('the averages are of everyday spending in the recorded whole months on each side', () => {
  expect(
    compareSpendingAroundEntry(ledger, { kind: 'employment', startDate: '2026-10-15' }, TODAY),
  ).toEqual({
    before: { averageMinor: 2000, monthCount: 2 },
    after: { averageMinor: 5000, monthCount: 2 },
  });
});

test('a month that begins on the start date counts as after it', () => {
  const { after } = compareSpendingAroundEntry(
    ledger,
    { kind: 'immigration', startDate: '2026-10-01' },
    TODAY,
  );

  expect(after).toEqual({ averageMinor: 7000, monthCount: 3 });
});

test.each([
  ['another kind of entry', { kind: 'travel', startDate: '2026-10-15' }],
  ['a job that began before the first expense', { kind: 'employment', startDate: '2026-07-15' }],
  ['a job with no whole month after it', { kind: 'employment', startDate: '2026-12-15' }],
])('there is no comparison for %s', (_, entry) => {
  expect(compareSpendingAroundEntry(ledger, entry, TODAY)).toBeNull();
});
