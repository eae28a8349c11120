import { buildRow } from '../../test/support/ledger';
import { searchExpenses } from './search';

const cafe = buildRow('expenses', { merchant: 'Café  Rouge', note: 'Birthday lunch (50% off)' });
const unnamed = buildRow('expenses');
const expenses = [cafe, unnamed];

test.each(['cafe rouge', ' CAFÉ ', 'lunch', 'birthday rouge', '(50%'])('"%s" matches', (query) => {
  expect(searchExpenses(expenses, query)).toEqual([cafe]);
});

test('every word must match', () => {
  expect(searchExpenses(expenses, 'cafe dinner')).toEqual([]);
});

test('a blank query matches everything', () => {
  expect(searchExpenses(expenses, '  ')).toEqual(expenses);
});
