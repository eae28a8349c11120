import { buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { getBudgetSummary, listBudgetWarnings } from './summary';

const { food, bills, travel } = DEFAULT_CATEGORIES;

test('a line holds the spending of its category in its month', () => {
  const ledger = buildLedger({
    budgets: [{ limitMinor: 10_000 }],
    expenses: [{ amountMinor: 8500 }, { date: '2026-07-01' }, { categoryId: bills.id }],
  });

  expect(getBudgetSummary(ledger, '2026-06').lines).toMatchObject([
    { category: { name: 'Food' }, spentMinor: 8500, remainingMinor: 1500, state: 'warning' },
  ]);
});

test('event spending stays out of a budget', () => {
  const ledger = buildLedger({ budgets: [{}], expenses: [{ eventId: 'wedding' }] });

  expect(getBudgetSummary(ledger, '2026-06').total.spentMinor).toBe(0);
});

test('a month follows the month start day', () => {
  const ledger = buildLedger({
    user: { monthStartDay: 25 },
    budgets: [{ month: '2026-12' }],
    expenses: [
      { date: '2026-12-24', amountMinor: 1 },
      { date: '2026-12-25', amountMinor: 20 },
      { date: '2027-01-24', amountMinor: 300 },
      { date: '2027-01-25', amountMinor: 4000 },
    ],
  });

  expect(getBudgetSummary(ledger, '2026-12').total.spentMinor).toBe(320);
});

test('spending without a limit is listed apart from the total', () => {
  const ledger = buildLedger({
    budgets: [{}],
    expenses: [{ categoryId: bills.id, amountMinor: 700 }],
  });

  expect(getBudgetSummary(ledger, '2026-06')).toMatchObject({
    total: { spentMinor: 0 },
    unbudgetedLines: [{ category: { name: 'Bills' }, spentMinor: 700 }],
  });
});

test('warnings leave out ok lines, and put an exceeded limit first', () => {
  const ledger = buildLedger({
    budgets: [food, bills, travel].map(({ id }) => ({ categoryId: id, limitMinor: 10_000 })),
    expenses: [
      { categoryId: food.id, amountMinor: 9000 },
      { categoryId: bills.id, amountMinor: 1000 },
      { categoryId: travel.id, amountMinor: 11_000 },
    ],
  });

  const warnings = listBudgetWarnings(getBudgetSummary(ledger, '2026-06'));

  expect(warnings.map((line) => line.category.name)).toEqual(['Travel', 'Food']);
});
