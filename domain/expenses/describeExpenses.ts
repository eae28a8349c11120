import type { MoneyUnit } from '../money/amount';
import { formatMoney } from '../money/format';
import type { Expense } from '../records/schema';
import { formatCount } from '../text/text';
import { sumExpenses } from './amounts';
import { countPurchases } from './purchases';

/** `12 expenses, £840.00`. A split counts once, as it does above a list of expenses. */
export function describeExpenses(expenses: readonly Expense[], unit: MoneyUnit): string {
  const count = formatCount(countPurchases(expenses), 'expense');
  return `${count}, ${formatMoney(sumExpenses(expenses), unit)}`;
}
