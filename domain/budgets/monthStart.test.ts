import { applyChanges, buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { buildMonthStartChanges } from './monthStart';
import { getBudgetSummary } from './summary';

const januaryFood = { month: '2027-01', limitMinor: 150 };

/** On 6 January, start day 25 makes December the current period. */
function listLimitsAfterChange(budgets) {
  const ledger = buildLedger({ budgets });
  const changed = applyChanges(ledger, buildMonthStartChanges(ledger, 25, '2027-01-06'));
  return getBudgetSummary(changed, '2026-12').lines.map((line) => line.limitMinor);
}

test('the current limits are copied when today moves into a period that has none', () => {
  expect(listLimitsAfterChange([januaryFood])).toEqual([150]);
});

test('a period that has limits keeps only its own', () => {
  const decemberBills = {
    month: '2026-12',
    categoryId: DEFAULT_CATEGORIES.bills.id,
    limitMinor: 200,
  };

  expect(listLimitsAfterChange([januaryFood, decemberBills])).toEqual([200]);
});
