import { applyChanges, buildLedger } from '../../test/support/ledger';
import { getBudgetSummary } from '../budgets/summary';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { deleteRow, updateRow } from '../writes/changes';
import { describeCategoryDeletion } from './deletion';

const { food, other } = DEFAULT_CATEGORIES;

test('the description counts and totals the expenses that move', () => {
  const ledger = buildLedger({ expenses: [{ amountMinor: 80_000 }, { amountMinor: 4000 }] });

  expect(describeCategoryDeletion(ledger, food.id)).toBe(
    '2 expenses, £840.00, will move to Other.',
  );
});

test('the description uses the current name of Other', () => {
  const ledger = applyChanges(buildLedger({ expenses: [{}] }), [
    updateRow('categories', other.id, { name: 'Misc' }),
  ]);

  expect(describeCategoryDeletion(ledger, food.id)).toContain('will move to Misc.');
});

test('the description mentions budgets when the category has any', () => {
  expect(describeCategoryDeletion(buildLedger({ budgets: [{}] }), food.id)).toBe(
    'It has no expenses. Its budget limits will be deleted.',
  );
});

test('after the delete, its limit is gone and its spending is under Other', () => {
  const ledger = applyChanges(buildLedger({ budgets: [{}], expenses: [{ amountMinor: 500 }] }), [
    deleteRow('categories', food.id),
  ]);

  expect(getBudgetSummary(ledger, '2026-06')).toMatchObject({
    lines: [],
    unbudgetedLines: [{ category: { id: other.id }, spentMinor: 500 }],
  });
});
