import { buildLedger } from '../../test/support/ledger';
import { getLeftToSpend } from './leftToSpend';

const TODAY = '2026-06-21';
const incomes = [{ amountMinor: 240_000 }];

const buildBill = (day, values = {}) => ({
  dueAt: `${day}T11:00:00.000Z`,
  expectedAmountMinor: 40_000,
  ...values,
});
const getFigures = (tables) => getLeftToSpend(buildLedger({ incomes, ...tables }), TODAY);

test('2,400 less 900 spent, 200 saved and 400 of bills is 900, or 90 a day for ten days', () => {
  const figures = getFigures({
    expenses: [{ amountMinor: 90_000 }],
    contributions: [{ amountMinor: 20_000 }],
    reminders: [buildBill('2026-06-28')],
  });

  expect(figures).toMatchObject({ leftMinor: 90_000, dayCount: 10, dailyMinor: 9000 });
});

test('event spending counts', () => {
  expect(getFigures({ expenses: [{ eventId: 'trip', amountMinor: 500 }] }).spentMinor).toBe(500);
});

test('a withdrawal offsets a contribution', () => {
  const contributions = [{ amountMinor: 20_000 }, { amountMinor: -5000 }];

  expect(getFigures({ contributions }).savedMinor).toBe(15_000);
});

test.each([
  ['overdue since last month', buildBill('2026-05-20'), 40_000],
  ['due on the last day', buildBill('2026-06-30'), 40_000],
  ['due twice more', buildBill('2026-06-22', { repeat: 'weekly' }), 80_000],
  ['due next month', buildBill('2026-07-01'), 0],
  ['already paid', buildBill('2026-06-28', { status: 'done' }), 0],
])('a bill that is %s', (_description, reminder, unpaidMinor) => {
  expect(getFigures({ reminders: [reminder] }).unpaidMinor).toBe(unpaidMinor);
});

test('the month follows the month start day', () => {
  const figures = getFigures({
    user: { monthStartDay: 25 },
    incomes: [
      { date: '2026-05-24', amountMinor: 1 },
      { date: '2026-05-25', amountMinor: 40_000 },
    ],
  });

  expect(figures).toMatchObject({ incomeMinor: 40_000, dayCount: 4 });
});

test('the daily figure rounds down', () => {
  expect(getFigures({ incomes: [{ amountMinor: 1099 }] }).dailyMinor).toBe(109);
});

test('a shortfall leaves nothing a day', () => {
  const figures = getFigures({ expenses: [{ amountMinor: 250_000 }] });

  expect(figures).toMatchObject({ leftMinor: -10_000, dailyMinor: 0 });
});
