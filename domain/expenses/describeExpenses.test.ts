import { buildRow } from '../../test/support/ledger';
import { getNativeUnit } from '../money/amount';
import { describeExpenses } from './describeExpenses';

test('the parts of a split are one expense with their total', () => {
  const parts = [3000, 2000].map((amountMinor) =>
    buildRow('expenses', { amountMinor, splitId: 'split' }),
  );
  expect(describeExpenses(parts, getNativeUnit('GBP'))).toBe('1 expense, £50.00');
});
