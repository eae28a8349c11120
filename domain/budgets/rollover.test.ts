import { applyChanges, buildLedger } from '../../test/support/ledger';
import { listMonths } from '../calendar/month';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { updateRow } from '../writes/changes';
import { getBudgetSummary, sumLimits } from './summary';

const { food } = DEFAULT_CATEGORIES;

/** Food rolls over, and has a limit of 100.00 in each of `months`. Expenses default to June. */
function buildRolloverLedger(months, expenses) {
  return buildLedger({
    categories: [{ ...food, rollover: true }],
    budgets: months.map((month) => ({ month })),
    expenses,
  });
}

const JUNE_AND_JULY = ['2026-06', '2026-07'];
const getJulyLine = (ledger) => getBudgetSummary(ledger, '2026-07').lines[0];

test('70 spent of 100 makes 130 available next month', () => {
  const ledger = buildRolloverLedger(JUNE_AND_JULY, [{ amountMinor: 7000 }]);

  expect(getJulyLine(ledger)).toMatchObject({ carriedMinor: 3000, limitMinor: 13_000 });
});

test('the summary keeps the carry apart from the limits', () => {
  const ledger = buildRolloverLedger(JUNE_AND_JULY, [{ amountMinor: 7000 }]);

  const summary = getBudgetSummary(ledger, '2026-07');

  expect([sumLimits(summary), summary.carriedMinor]).toEqual([10_000, 3000]);
});

test('an overspend lowers what is available', () => {
  const ledger = buildRolloverLedger(JUNE_AND_JULY, [{ amountMinor: 12_000 }]);

  expect(getJulyLine(ledger)).toMatchObject({ carriedMinor: -2000, limitMinor: 8000 });
});

test.each([
  [7000, 10_399, 'ok'],
  [7000, 10_400, 'warning'],
  [7000, 13_001, 'over'],
  [20_000, 1, 'over'],
  [25_000, 1, 'over'],
])('after %i in June, %i in July is %s', (juneMinor, julyMinor, state) => {
  const ledger = buildRolloverLedger(JUNE_AND_JULY, [
    { amountMinor: juneMinor },
    { amountMinor: julyMinor, date: '2026-07-02' },
  ]);

  expect(getJulyLine(ledger).state).toBe(state);
});

test('a month with no limit ends the carry', () => {
  const ledger = buildRolloverLedger(['2026-04', ...JUNE_AND_JULY], [{ amountMinor: 7000 }]);

  expect(getJulyLine(ledger).carriedMinor).toBe(3000);
});

test('nothing carries while the switch is off', () => {
  const ledger = buildLedger({ budgets: JUNE_AND_JULY.map((month) => ({ month })) });

  expect(getJulyLine(ledger)).toMatchObject({ carriedMinor: 0, limitMinor: 10_000 });
});

test('editing an expense from ten years ago changes the carry', () => {
  const id = '00000000-0000-4000-8000-0000000000aa';
  const ledger = buildRolloverLedger(listMonths('2016-07', '2026-07'), [
    { id, date: '2016-07-01' },
  ]);
  expect(getJulyLine(ledger).carriedMinor).toBe(1_199_000);

  const edited = applyChanges(ledger, [updateRow('expenses', id, { amountMinor: 5000 })]);

  expect(getJulyLine(edited).carriedMinor).toBe(1_195_000);
});

test('a partial ledger carries from its stored totals', () => {
  const storedTotals = new Map([['2026-06', new Map([[food.id, 7000]])]]);
  const ledger = {
    ...buildRolloverLedger(JUNE_AND_JULY, []),
    partial: { firstLoadedMonth: '2026-07', storedTotals },
  };

  expect(getJulyLine(ledger).carriedMinor).toBe(3000);
});
