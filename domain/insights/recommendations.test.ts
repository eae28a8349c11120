import { applyChanges, buildLedger } from '../../test/support/ledger';
import { TODAY } from '../../test/support/recommendations';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import {
  buildDismissal,
  buildDismissalUndo,
  createRuleContext,
  listRecommendations,
} from './recommendations';

test('the largest impact comes first', () => {
  const categoryId = DEFAULT_CATEGORIES.travel.id;
  const ledger = buildLedger({
    budgets: [{}, { categoryId }],
    expenses: [{ amountMinor: 10_500 }, { amountMinor: 30_000, categoryId }],
  });

  expect(
    listRecommendations(createRuleContext(ledger, TODAY)).map(({ impactMinor }) => impactMinor),
  ).toEqual([20_000, 500]);
});

describe('a dismissed recommendation', () => {
  const ledger = buildLedger({
    'savings-goals': [{ startDate: '2026-01-01', targetDate: '2026-12-31' }],
  });
  const [recommendation] = listRecommendations(createRuleContext(ledger, TODAY));
  const dismissed = applyChanges(ledger, buildDismissal(recommendation, '2026-06'));

  test('stays hidden for the rest of the month', () => {
    expect(listRecommendations(createRuleContext(dismissed, '2026-06-30'))).toEqual([]);
  });

  test('returns in the next month', () => {
    expect(listRecommendations(createRuleContext(dismissed, '2026-07-01'))).toMatchObject([
      { kind: 'goal_behind' },
    ]);
  });

  test('returns when the dismissal is undone', () => {
    const restored = applyChanges(dismissed, buildDismissalUndo(recommendation, '2026-06'));

    expect(listRecommendations(createRuleContext(restored, TODAY))).toEqual([recommendation]);
  });
});
