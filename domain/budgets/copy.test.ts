import { applyActions, applyChanges, buildLedger, stampChanges } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { deriveBudgetId } from '../records/ids';
import { deleteRow } from '../writes/changes';
import { buildBudgetCopies } from './copy';
import { getBudgetSummary } from './summary';

const { food, bills } = DEFAULT_CATEGORIES;

function buildBudget(month, category, limitMinor) {
  return { id: deriveBudgetId(month, category.id), month, categoryId: category.id, limitMinor };
}

function getJanuaryLimits(ledger) {
  const { lines } = getBudgetSummary(ledger, '2027-01');
  return Object.fromEntries(lines.map((line) => [line.category.name, line.limitMinor]));
}

const decemberFood = buildBudget('2026-12', food, 100);
const januaryFood = buildBudget('2027-01', food, 150);

test('copying fills only the gaps', () => {
  const ledger = buildLedger({
    budgets: [decemberFood, buildBudget('2026-12', bills, 200), januaryFood],
  });

  const copied = applyChanges(ledger, buildBudgetCopies(ledger, '2027-01'));

  expect(getJanuaryLimits(copied)).toEqual({ Food: 150, Bills: 200 });
});

test('copying restores a limit that was deleted', () => {
  const ledger = applyChanges(buildLedger({ budgets: [decemberFood, januaryFood] }), [
    deleteRow('budgets', januaryFood.id),
  ]);

  const copied = applyChanges(ledger, buildBudgetCopies(ledger, '2027-01'));

  expect(getJanuaryLimits(copied)).toEqual({ Food: 100 });
});

test('a copy made offline does not replace a limit set on another phone', () => {
  const phoneLedger = buildLedger({ budgets: [decemberFood] });
  const serverLedger = buildLedger({ budgets: [decemberFood, januaryFood] });

  const action = stampChanges(phoneLedger, buildBudgetCopies(phoneLedger, '2027-01'));

  expect(getJanuaryLimits(applyActions(serverLedger, action))).toEqual({ Food: 150 });
});
