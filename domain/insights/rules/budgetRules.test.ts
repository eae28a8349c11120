import { buildMonthlyExpenses, findRecommendations } from '../../../test/support/recommendations';
import { DEFAULT_CATEGORIES } from '../../records/defaultCategories';

function buildDailyExpenses(amounts, values = {}) {
  return amounts.map((amountMinor, index) => ({
    date: `2026-06-0${index + 1}`,
    amountMinor,
    ...values,
  }));
}

describe('a category over budget', () => {
  test('has its excess as its impact', () => {
    const values = { budgets: [{}], expenses: [{ amountMinor: 11_600 }] };

    expect(findRecommendations('over_budget', values)).toMatchObject([
      { title: 'Food is £16.00 over budget', impactMinor: 1600 },
    ]);
  });

  test('is not one that is exactly at its limit', () => {
    const values = { budgets: [{}], expenses: [{ amountMinor: 10_000 }] };

    expect(findRecommendations('over_budget', values)).toEqual([]);
  });
});

describe('a category on pace to pass its limit', () => {
  test('names the day: 5.00 a day passes 100.00 on the 21st', () => {
    const values = { budgets: [{}], expenses: buildDailyExpenses([2000, 2000, 1000]) };

    expect(findRecommendations('budget_pace', values)).toMatchObject([
      {
        title: 'Food is on pace to pass its limit on 21 Jun',
        detail: 'It would end the month £50.00 over. £2.50 a day keeps it within budget.',
      },
    ]);
  });

  test.each([
    ['rent paid on the 1st', buildDailyExpenses([9000])],
    ['rent followed by small purchases', buildDailyExpenses([9000, 100, 100, 100])],
    ['bills that reminders paid', buildDailyExpenses([3000, 3000, 3000], { reminderId: 'bill' })],
    [
      'a monthly charge',
      [
        ...buildMonthlyExpenses([4500, 4500], { merchant: 'Veg box' }),
        ...buildDailyExpenses([100, 100, 100]),
      ],
    ],
    ['event spending', buildDailyExpenses([3000, 3000, 3000], { eventId: 'wedding' })],
    ['a pace that stays within the limit', buildDailyExpenses([1100, 1100, 1100])],
    ['a category that is already over', buildDailyExpenses([4000, 4000, 4000])],
  ])('is not reported for %s', (_name, expenses) => {
    expect(findRecommendations('budget_pace', { budgets: [{}], expenses })).toEqual([]);
  });

  test('is not reported for the Bills category', () => {
    const categoryId = DEFAULT_CATEGORIES.bills.id;
    const expenses = buildDailyExpenses([3000, 3000, 3000], { categoryId });

    expect(findRecommendations('budget_pace', { budgets: [{ categoryId }], expenses })).toEqual([]);
  });
});

describe('a suggested limit', () => {
  const steadyExpenses = buildMonthlyExpenses([19_000, 21_340, 20_000, null]);

  test('is the highest of three steady months, rounded up', () => {
    expect(findRecommendations('suggested_limit', { expenses: steadyExpenses })).toMatchObject([
      { action: { type: 'add_budget', initial: { month: '2026-06', limitMinor: 22_000 } } },
    ]);
  });

  test('is not made for a category that has one', () => {
    expect(
      findRecommendations('suggested_limit', { expenses: steadyExpenses, budgets: [{}] }),
    ).toEqual([]);
  });

  test('is not made for uneven spending', () => {
    const expenses = buildMonthlyExpenses([5000, 30_000, 20_000, null]);

    expect(findRecommendations('suggested_limit', { expenses })).toEqual([]);
  });
});
