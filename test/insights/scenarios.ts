/** Random accounts with refunds, splits, foreign amounts, rollover and events. */
import { addDays } from '@waypurse/domain/calendar/day';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import fc from 'fast-check';

import { buildLedger } from '../support/ledger';

const CATEGORIES = Object.values(DEFAULT_CATEGORIES).slice(0, 3);
const MONTHS = [
  '2027-08',
  '2027-09',
  '2027-10',
  '2027-11',
  '2027-12',
  '2028-01',
  '2028-02',
  '2028-03',
];

const generateDay = (min) =>
  fc.integer({ min, max: 240 }).map((offset) => addDays('2027-08-01', offset));
const generateList = (item, maxLength) => fc.array(item, { maxLength, size: 'max' });

const day = fc.noBias(generateDay(0));
const categoryId = fc.constantFrom(...CATEGORIES.map(({ id }) => id));
const amountMinor = fc.integer({ min: 1, max: 20_000 });

const purchase = fc.record({
  date: day,
  kind: fc.constantFrom('expense', 'expense', 'expense', 'refund'),
  merchant: fc.constantFrom('Grocer', 'GROCER', 'Rent', 'Garage', null),
  eventId: fc.constantFrom(null, null, null, 'wedding'),
  foreignAmountMinor: fc.option(amountMinor, { freq: 2 }),
  parts: fc.array(fc.record({ categoryId, amountMinor }), { minLength: 1, maxLength: 3 }),
});

function buildParts({ parts, ...shared }, index) {
  const splitId = parts.length > 1 ? `split-${index}` : null;
  const foreignCurrency = shared.foreignAmountMinor && 'EUR';
  return parts.map((part, partIndex) => ({
    id: `${index}-${partIndex}`,
    ...shared,
    ...part,
    splitId,
    foreignCurrency,
  }));
}

const reminder = fc
  .record({
    title: fc.constantFrom('Rent', 'Water'),
    type: fc.constantFrom('bill', 'bill', 'subscription'),
    status: fc.constantFrom('pending', 'done', 'dismissed'),
    isIncome: fc.constantFrom(false, false, false, true),
    expectedAmountMinor: fc.option(amountMinor),
    dueDay: day,
    delayDayCount: fc.integer({ min: -2, max: 2 }),
  })
  .map(({ dueDay, delayDayCount, ...values }) => ({
    ...values,
    dueAt: `${dueDay}T09:00:00.000Z`,
    completedAt:
      values.status === 'pending' ? null : `${addDays(dueDay, delayDayCount)}T18:00:00.000Z`,
  }));

const budgetKeys = MONTHS.flatMap((month) =>
  CATEGORIES.map(({ id }) => ({ month, categoryId: id })),
);
const budgets = fc
  .tuple(...budgetKeys.map(() => fc.option(fc.integer({ min: 1, max: 40_000 }))))
  .map((limits) =>
    budgetKeys
      .map((key, index) => ({ ...key, limitMinor: limits[index] }))
      .filter(({ limitMinor }) => limitMinor !== null),
  );

const account = fc.record({
  categories: fc.tuple(
    ...CATEGORIES.map((category) => fc.boolean().map((rollover) => ({ ...category, rollover }))),
  ),
  expenses: generateList(purchase, 100).map((purchases) => purchases.flatMap(buildParts)),
  budgets,
  reminders: generateList(reminder, 16),
  contributions: generateList(fc.record({ date: day, amountMinor: fc.constantFrom(500, -500) }), 8),
});

/** Calls `check` with several seeded accounts for every month start day. */
export function checkScenarios(check) {
  for (let monthStartDay = 1; monthStartDay <= 28; monthStartDay++) {
    const property = fc.property(account, fc.noBias(generateDay(153)), (tables, today) => {
      const rows = { ...tables, user: { monthStartDay } };
      check({ rows, today, ledger: buildLedger(rows) });
    });
    fc.assert(property, { seed: monthStartDay, numRuns: 5 });
  }
}
