import { buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { explainHealthScore } from './healthExplanation';
import { getHealthScore } from './healthScore';

const TODAY = '2026-06-20';
const GBP = { currency: 'GBP', minorDigits: 2 };
const { food, groceries, bills, health } = DEFAULT_CATEGORIES;

function scoreLedger(values) {
  return getHealthScore(buildLedger({ expenses: [{}], ...values }), TODAY);
}

function buildPaidBill(dueDay, paidDay = dueDay) {
  return {
    dueAt: `${dueDay}T08:00:00.000Z`,
    status: 'done',
    completedAt: `${paidDay}T20:00:00.000Z`,
  };
}

test('there is no score until the account has an everyday expense', () => {
  expect(scoreLedger({ expenses: [{ eventId: 'wedding' }] })).toBeNull();
});

test('30 for budgets, 15 for spending, 15 for bills and 10 for saving make 70', () => {
  const result = scoreLedger({
    budgets: [food, groceries, bills, health].map(({ id }) => ({ categoryId: id })),
    expenses: [
      ...['03', '04', '05'].map((month) => ({ date: `2026-${month}-10`, amountMinor: 100_000 })),
      { amountMinor: 125_000 },
    ],
    reminders: [
      buildPaidBill('2026-04-01'),
      buildPaidBill('2026-05-01'),
      buildPaidBill('2026-06-01'),
      buildPaidBill('2026-06-05', '2026-06-06'),
    ],
    contributions: [{}],
  });

  expect(result).toMatchObject({
    score: 70,
    budgets: { points: 30 },
    spending: { points: 15 },
    bills: { points: 15 },
    saving: { points: 10 },
  });
});

test('without limits, earlier months or bills, each part says why it has its points', () => {
  expect(explainHealthScore(scoreLedger({}), GBP)).toMatchObject([
    { points: 20, reason: expect.stringMatching(/^No limits this month/) },
    { points: 30, reason: expect.stringMatching(/^No earlier month/), advice: null },
    { points: 20, reason: expect.stringMatching(/^No bills were due/), advice: null },
    { points: 0, advice: 'Add any amount to a goal for 10 points.' },
  ]);
});

test.each([
  [10_000, 30],
  [11_000, 24],
  [15_000, 0],
  [90_000, 0],
])('spending %d after one earlier month of 10,000 gives %d points', (amountMinor, expected) => {
  const expenses = [{ date: '2026-05-10', amountMinor: 10_000 }, { amountMinor }];

  expect(scoreLedger({ expenses }).spending.points).toBeCloseTo(expected);
});

test('an empty month after the first expense counts in the average', () => {
  const expenses = [{ date: '2026-04-10', amountMinor: 10_000 }];

  expect(scoreLedger({ expenses }).spending.averageMinor).toBe(5000);
});

test('the score is rounded once, after the parts are added', () => {
  const result = scoreLedger({
    budgets: [food, groceries, bills].map(({ id }) => ({ categoryId: id, limitMinor: 1 })),
    reminders: [buildPaidBill('2026-05-01'), buildPaidBill('2026-06-01'), {}],
    expenses: [{ date: '2026-05-10', amountMinor: 12_000 }, { amountMinor: 12_100 }],
  });

  // 26.67 + 29.5 + 13.33
  expect(result.score).toBe(70);
});

test('a bill that was due more than 90 days ago does not count', () => {
  expect(scoreLedger({ reminders: [{ dueAt: '2026-03-01T08:00:00.000Z' }] }).bills.points).toBe(20);
});

test('a withdrawal earns no points for saving', () => {
  expect(scoreLedger({ contributions: [{ amountMinor: -500 }] }).saving.points).toBe(0);
});
