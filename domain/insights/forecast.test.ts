import { buildLedger } from '../../test/support/ledger';
import { getForecast } from './forecast';

const TODAY = '2026-06-20';
const RENT = { title: 'Rent', dueAt: '2026-07-01T08:00:00.000Z', expectedAmountMinor: 80_000 };

function forecastLedger(values) {
  return getForecast(buildLedger(values), TODAY);
}

function buildMonthlyExpenses(values) {
  return ['03', '04', '05'].map((month) => ({ date: `2026-${month}-01`, ...values }));
}

test('a repeating reminder counts each time that it falls due', () => {
  const weekly = { dueAt: '2026-06-21T08:00:00.000Z', repeat: 'weekly', expectedAmountMinor: 1000 };

  expect(forecastLedger({ reminders: [weekly] }).totalMinor).toBe(5000);
});

test('an overdue amount is apart from the total', () => {
  const overdue = { dueAt: '2026-06-19T08:00:00.000Z', expectedAmountMinor: 3000 };

  expect(forecastLedger({ reminders: [overdue, RENT] })).toMatchObject({
    totalMinor: 80_000,
    overdueMinor: 3000,
  });
});

test('a repeating income is not a cost', () => {
  expect(forecastLedger({ reminders: [{ ...RENT, isIncome: true }] }).totalMinor).toBe(0);
});

test('a recurring merchant counts at its mean monthly total, less refunds', () => {
  const expenses = [
    ...buildMonthlyExpenses({ merchant: 'Grocer', amountMinor: 5000 }),
    { merchant: 'GROCER', date: '2026-05-20', amountMinor: 4000 },
    { merchant: 'Grocer', date: '2026-05-21', amountMinor: 1000, kind: 'refund' },
    { merchant: 'Grocer', date: TODAY, amountMinor: 99_000 },
  ];

  expect(forecastLedger({ expenses }).totalMinor).toBe(6000);
});

test.each([
  ['missed a month', buildMonthlyExpenses({ merchant: 'Grocer' }).slice(1)],
  ['has only event spending', buildMonthlyExpenses({ merchant: 'Florist', eventId: 'wedding' })],
  ['was paid by a reminder', buildMonthlyExpenses({ merchant: 'Gym', reminderId: 'ended' })],
])('a merchant that %s does not recur', (_name, expenses) => {
  expect(forecastLedger({ expenses }).recurring).toEqual([]);
});

test.each([
  ['title', RENT],
  ['merchant', { ...RENT, title: 'Flat', merchant: 'RENT' }],
])('a merchant that is a reminder’s %s counts once', (_name, reminder) => {
  const expenses = buildMonthlyExpenses({ merchant: 'rent', amountMinor: 80_000 });

  expect(forecastLedger({ expenses, reminders: [reminder] }).totalMinor).toBe(80_000);
});

test('a reminder without an amount does not replace its merchant', () => {
  const expenses = buildMonthlyExpenses({ merchant: 'Rent', amountMinor: 80_000 });
  const reminders = [{ ...RENT, expectedAmountMinor: null }];

  expect(forecastLedger({ expenses, reminders }).totalMinor).toBe(80_000);
});
