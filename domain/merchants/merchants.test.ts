import { buildLedger } from '../../test/support/ledger';
import { ALL_TIME } from '../calendar/day';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { listMerchants } from './merchants';

const { food, groceries } = DEFAULT_CATEGORIES;
const listAll = (expenses) => listMerchants(buildLedger({ expenses }), ALL_TIME);

test('spellings that differ in case, accents or spaces are one merchant', () => {
  const merchants = listAll(
    ['Café Rouge', 'CAFE ROUGE', ' cafe  rouge'].map((merchant) => ({ merchant })),
  );

  expect(merchants.map(({ key, expenses }) => [key, expenses.length])).toEqual([['cafe rouge', 3]]);
});

test('a merchant shows its most frequent spelling across months', () => {
  const [merchant] = listAll([
    { merchant: 'Café Rouge', date: '2026-04-01' },
    { merchant: 'Café Rouge', date: '2026-05-01' },
    { merchant: 'CAFE ROUGE', date: '2026-06-01' },
  ]);

  expect(merchant.name).toBe('Café Rouge');
});

test('a merchant’s category is its most frequent one', () => {
  const [merchant] = listAll(
    [groceries, groceries, food].map(({ id }) => ({ merchant: 'Market', categoryId: id })),
  );

  expect(merchant.categoryId).toBe(groceries.id);
});

test('of two equally common categories, the more recent wins', () => {
  const [merchant] = listAll([
    { merchant: 'Market', categoryId: food.id, date: '2026-05-01' },
    { merchant: 'Market', categoryId: groceries.id, date: '2026-06-01' },
  ]);

  expect(merchant.categoryId).toBe(groceries.id);
});

test('expenses with no merchant or a blank one are left out', () => {
  expect(listAll([{ merchant: null }, { merchant: ' ' }])).toEqual([]);
});
