import { buildLedger } from '../../test/support/ledger';
import { buildMonthlyExpenses, TODAY } from '../../test/support/recommendations';
import { getBriefing } from './briefing';
import { createRuleContext } from './recommendations';

function buildBriefing(values) {
  return getBriefing(createRuleContext(buildLedger(values), TODAY));
}

function listKinds(values) {
  return buildBriefing(values).recommendations.map(({ kind }) => kind);
}

test('a category with a warning has no recommendation as well', () => {
  expect(buildBriefing({ budgets: [{}], expenses: [{ amountMinor: 11_600 }] })).toMatchObject({
    warnings: [{ state: 'over' }],
    recommendations: [],
  });
});

test('a merchant has one recommendation', () => {
  const expenses = buildMonthlyExpenses([1000, 1000, 1000, 1200], { merchant: 'Streamly' });

  expect(listKinds({ expenses, budgets: [{}] })).toEqual(['price_rise']);
});

test('one missing reminder is shown at a time', () => {
  const expenses = ['Gym', 'Water'].flatMap((merchant) =>
    buildMonthlyExpenses([1000, 1000, 1000, 1000], { merchant }),
  );

  expect(listKinds({ expenses, budgets: [{}] })).toEqual(['missing_reminder']);
});

test('no limit is suggested while last month’s is offered for copying', () => {
  const expenses = buildMonthlyExpenses([1000, 1000, 1000, null]);

  expect(listKinds({ expenses, budgets: [{ month: '2026-05' }] })).toEqual([]);
});

test('there are at most three recommendations', () => {
  const goal = { startDate: '2026-01-01', targetDate: '2026-12-31' };

  expect(listKinds({ 'savings-goals': [goal, goal, goal, goal] })).toHaveLength(3);
});

test('a day with nothing due and no warning has no alerts', () => {
  expect(buildBriefing({ expenses: [{}] }).hasNoAlerts).toBe(true);
});

test.each([
  ['no expense yet', { expenses: [] }],
  ['a budget warning', { budgets: [{ limitMinor: 1000 }] }],
  ['an overdue reminder', { reminders: [{ dueAt: '2026-06-09T08:00:00.000Z' }] }],
  ['a cost due this week', { reminders: [{ expectedAmountMinor: 500 }] }],
  ['more spending than income', { incomes: [{ date: TODAY, amountMinor: 1 }] }],
])('a day with %s has an alert', (_name, values) => {
  expect(buildBriefing({ expenses: [{}], ...values }).hasNoAlerts).toBe(false);
});
