import { randomUUID } from 'node:crypto';

import { getBudgetSummary } from '@waypurse/domain/budgets/summary';
import { findTripCurrency, getForeignAmount, NOT_FOREIGN } from '@waypurse/domain/expenses/foreign';
import { createPurchaseDraft, resolveRowAmounts } from '@waypurse/domain/expenses/purchaseDraft';
import { derivePartId, listPurchaseParts } from '@waypurse/domain/expenses/purchases';
import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { findRow, getUser } from '@waypurse/domain/ledger/ledger';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import { deriveBudgetId } from '@waypurse/domain/records/ids';
import { createRow, updateRow } from '@waypurse/domain/writes/changes';

import { createAccountApi } from '@/api/httpBackend';

import { REQUIRED_VALUES } from '../support/ledger';
import { setUpPhones } from './setUpPhones';

const { food } = DEFAULT_CATEGORIES;
const [tripId, hotelId, splitId] = [randomUUID(), randomUUID(), randomUUID()];
const inEuros = { foreignAmountMinor: 20_000, foreignCurrency: 'EUR' };
const context = setUpPhones();

const buildChange = (table, values, id = randomUUID()) =>
  createRow(table, id, { ...REQUIRED_VALUES[table], ...values });
const findHotel = () => findRow(context.phone.ledger, 'expenses', hotelId);

async function changeCurrency(currency) {
  await createAccountApi(context.phone.account.send).changeCurrency(currency);
  await context.phone.sync();
}

beforeEach(async () => {
  await context.phone.commit(
    updateRow('categories', food.id, { rollover: true }),
    buildChange('budgets', { month: '2026-06' }, deriveBudgetId('2026-06', food.id)),
    buildChange('budgets', { month: '2026-07' }, deriveBudgetId('2026-07', food.id)),
    buildChange('incomes', { amountMinor: 240_000 }),
    buildChange('reminders', { isIncome: true, expectedAmountMinor: 240_000 }),
    buildChange('events', {}, tripId),
    buildChange(
      'expenses',
      { ...inEuros, amountMinor: 17_000, exchangeRate: '0.85', eventId: tripId },
      hotelId,
    ),
    buildChange('expenses', { amountMinor: 6000, splitId }, splitId),
    buildChange('expenses', { amountMinor: 2000, splitId }, derivePartId(splitId, 1)),
    buildChange('expenses', { amountMinor: 1000, kind: 'refund' }),
  );
  await context.phone.sync();
});

describe('after a change to a currency with three decimals', () => {
  beforeEach(() => changeCurrency('KWD'));

  test('what is left to spend keeps its number', () => {
    expect(getLeftToSpend(context.phone.ledger, '2026-06-21')).toMatchObject({
      incomeMinor: 2_400_000,
      spentMinor: 240_000,
      dailyMinor: 216_000,
    });
  });

  test('a regular income keeps its number', () => {
    expect(context.phone.listRows('reminders')).toMatchObject([{ expectedAmountMinor: 2_400_000 }]);
  });

  test('the rollover keeps its number', () => {
    expect(getBudgetSummary(context.phone.ledger, '2026-07').carriedMinor).toBe(30_000);
  });

  test('the parts of a split keep their numbers', () => {
    expect(listPurchaseParts(context.phone.ledger, splitId)).toMatchObject([
      { amountMinor: 60_000 },
      { amountMinor: 20_000 },
    ]);
  });

  test('a foreign expense keeps both its numbers', () => {
    expect(findHotel()).toMatchObject({ ...inEuros, amountMinor: 170_000 });
  });
});

describe('after a change to the currency of a foreign expense', () => {
  beforeEach(() => changeCurrency('EUR'));

  function resolveEdit(edit) {
    const user = getUser(context.phone.ledger);
    const draft = createPurchaseDraft(findHotel(), [], user);
    return resolveRowAmounts({ ...draft, ...edit }, draft, user);
  }

  test('it keeps its number, as every amount does', () => {
    expect(findHotel().amountMinor).toBe(17_000);
  });

  test('it shows no second amount in that currency', () => {
    expect(getForeignAmount(findHotel(), getUser(context.phone.ledger).currency)).toBeNull();
  });

  test('its trip offers no rate', () => {
    expect(findTripCurrency(context.phone.ledger, tripId)).toBeNull();
  });

  test('an edit that leaves its amount keeps the original', () => {
    expect(resolveEdit({})).toEqual({});
  });

  test('a new amount drops the original', () => {
    expect(resolveEdit({ amountMinor: 20_000 })).toEqual(NOT_FOREIGN);
  });

  test('changing back shows the original again', async () => {
    await changeCurrency('GBP');

    expect(getForeignAmount(findHotel(), getUser(context.phone.ledger).currency)).toEqual(inEuros);
  });
});
