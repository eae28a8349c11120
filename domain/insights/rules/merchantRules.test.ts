import { buildMonthlyExpenses, findRecommendations } from '../../../test/support/recommendations';
import { DEFAULT_CATEGORIES } from '../../records/defaultCategories';

const GROCER = { merchant: 'Grocer' };
const STREAMING = { merchant: 'Streamly', categoryId: DEFAULT_CATEGORIES.subscriptions.id };

describe('a merchant above its average', () => {
  test('is reported from more than 30%', () => {
    const expenses = buildMonthlyExpenses([9000, 11_000, 10_000, 13_100], GROCER);

    expect(findRecommendations('merchant_increase', { expenses })).toMatchObject([
      { title: 'Spending at Grocer is up 31%', impactMinor: 3100 },
    ]);
  });

  test.each([
    ['exactly 30%', [9000, 11_000, 10_000, 13_000]],
    ['a new merchant', [13_000]],
    ['an occasional visit at the usual price', [4000, null, null, 4000]],
    ['a price rise, which has its own rule', [1000, 1000, 1000, 1500]],
  ])('is not reported for %s', (_name, amounts) => {
    const expenses = buildMonthlyExpenses(amounts, GROCER);

    expect(findRecommendations('merchant_increase', { expenses })).toEqual([]);
  });
});

describe('a price rise', () => {
  test('has a year of the increase as its impact', () => {
    const expenses = buildMonthlyExpenses([1099, 1299], STREAMING);

    expect(findRecommendations('price_rise', { expenses })).toMatchObject([
      { title: 'Streamly went up to £12.99', impactMinor: 2400 },
    ]);
  });

  test.each([
    ['a bill that varies', buildMonthlyExpenses([8000, 7000, 9000], { merchant: 'Energy' })],
    ['a price that has since held', buildMonthlyExpenses([1099, 1299, 1299], STREAMING)],
    [
      'a change of exchange rate',
      buildMonthlyExpenses([850, 870], {
        ...STREAMING,
        foreignAmountMinor: 1000,
        foreignCurrency: 'EUR',
      }),
    ],
  ])('is not reported for %s', (_name, expenses) => {
    expect(findRecommendations('price_rise', { expenses })).toEqual([]);
  });
});

describe('a recurring merchant without a reminder', () => {
  const expenses = buildMonthlyExpenses([1099, 1099, 1099, 1099], STREAMING);

  test('offers a monthly reminder for its next charge', () => {
    const [{ action }] = findRecommendations('missing_reminder', { expenses });

    expect(action.initial).toMatchObject({
      merchant: 'Streamly',
      type: 'subscription',
      repeat: 'monthly',
      expectedAmountMinor: 1099,
      dueAt: '2026-07-05T08:00:00.000Z',
    });
  });

  test('is not reported once a reminder has its name', () => {
    expect(
      findRecommendations('missing_reminder', { expenses, reminders: [{ title: 'streamly' }] }),
    ).toEqual([]);
  });

  test('is not reported for a merchant with several visits a month', () => {
    const visits = [...expenses, { ...STREAMING, date: '2026-05-12' }];

    expect(findRecommendations('missing_reminder', { expenses: visits })).toEqual([]);
  });
});

describe('a likely double entry', () => {
  const purchase = { ...GROCER, date: '2026-06-08', amountMinor: 2340 };
  const buildPair = (values) => [
    { ...purchase, ...values },
    { ...purchase, ...values },
  ];

  test('is one amount twice on one day, in any spelling of the merchant', () => {
    const expenses = [purchase, { ...purchase, merchant: 'GROCER' }];

    expect(findRecommendations('double_entry', { expenses })).toMatchObject([
      { detail: '£23.40 was logged twice on 8 Jun.', impactMinor: 2340 },
    ]);
  });

  test.each([
    ['equal parts of a split', buildPair({ splitId: 'split' })],
    ['a purchase and its refund', [purchase, { ...purchase, kind: 'refund' }]],
    ['two merchants', [purchase, { ...purchase, merchant: 'Baker' }]],
    ['two rows of one statement', buildPair({ importId: 'statement' })],
    ['a habit, such as a fare each way', [...buildPair({}), ...buildPair({ date: '2026-05-28' })]],
    ['an earlier month', buildPair({ date: '2026-05-28' })],
  ])('is not reported for %s', (_name, expenses) => {
    expect(findRecommendations('double_entry', { expenses })).toEqual([]);
  });
});
