import { buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { compareBudgets } from './budgetComparison';
import { listCategoryShares } from './categoryShares';
import { getRangeOfMonths } from './period';
import { getTrend } from './trend';

const { food, shopping } = DEFAULT_CATEGORIES;
const JUNE = { first: '2026-06', last: '2026-06' };
const MAY_TO_JUNE = { first: '2026-05', last: '2026-06' };

test('a period of several months follows the month start day', () => {
  expect(getRangeOfMonths('2026-12', 3, 25)).toEqual({ start: '2026-10-25', end: '2027-01-24' });
});

test('a category below zero is listed, and takes no share from the others', () => {
  const ledger = buildLedger({
    expenses: [
      { amountMinor: 1000 },
      { amountMinor: 4000, kind: 'refund', categoryId: shopping.id },
    ],
  });

  expect(listCategoryShares(ledger, getRangeOfMonths('2026-06', 1, 1))).toMatchObject([
    { spentMinor: 1000, percent: 100 },
    { spentMinor: -4000, percent: null },
  ]);
});

describe('compareBudgets', () => {
  const expenses = [{ date: '2026-05-10', amountMinor: 7000 }, { amountMinor: 2000 }];

  test('leaves out a category’s months without a limit', () => {
    const ledger = buildLedger({ expenses, budgets: [{}] });

    expect(compareBudgets(ledger, MAY_TO_JUNE).total).toMatchObject({
      limitMinor: 10_000,
      spentMinor: 2000,
    });
  });

  test.each([
    ['includes what carried into the span', JUNE, 13_000],
    ['does not count a carry within the span twice', MAY_TO_JUNE, 20_000],
  ])('%s', (_name, span, expected) => {
    const ledger = buildLedger({
      expenses,
      categories: [{ ...food, rollover: true }],
      budgets: [{ month: '2026-05' }, {}],
    });

    expect(compareBudgets(ledger, span).total.limitMinor).toBe(expected);
  });
});

describe('getTrend', () => {
  const ledger = buildLedger({ expenses: [{ date: '2026-04-10' }, {}] });

  test('has no figure before the first expense, and zero for an empty month after it', () => {
    expect(getTrend(ledger, JUNE).map(({ spentMinor }) => spentMinor)).toEqual([
      null,
      null,
      null,
      1000,
      0,
      1000,
    ]);
  });

  test('has twelve months for a span longer than six', () => {
    expect(getTrend(ledger, { first: '2025-12', last: '2026-06' })).toHaveLength(12);
  });
});
