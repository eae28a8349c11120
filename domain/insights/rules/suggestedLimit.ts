import { listCategoriesWithoutLimit } from '../../budgets/summary';
import { getCategoryTotals } from '../../expenses/totals';
import { getAverageAmount } from '../../money/amount';
import { listBaselineMonths } from '../baseline';
import type { Recommendation, RuleContext } from './rule';

const MAX_DEVIATION_PERCENT = 20;
const SIGNIFICANT_DIGIT_COUNT = 2;

/** `21_340` → `22_000`. */
function roundUpLimit(amountMinor: number): number {
  const step = 10 ** Math.max(String(amountMinor).length - SIGNIFICANT_DIGIT_COUNT, 0);
  return Math.ceil(amountMinor / step) * step;
}

/** A limit for each category that has none, and whose last three months were near their average. */
export function suggestLimits({ ledger, month, formatAmount }: RuleContext): Recommendation[] {
  const baseline = listBaselineMonths(month).map((earlier) => getCategoryTotals(ledger, earlier));
  return listCategoriesWithoutLimit(ledger, month).flatMap((category) => {
    const totals = baseline.map((monthTotals) => monthTotals.get(category.id) ?? 0);
    const averageMinor = getAverageAmount(totals);
    const deviationMinor = Math.max(...totals.map((total) => Math.abs(total - averageMinor)));
    if (averageMinor <= 0 || deviationMinor * 100 > averageMinor * MAX_DEVIATION_PERCENT) return [];

    const limitMinor = roundUpLimit(Math.max(...totals));
    return {
      kind: 'suggested_limit',
      subject: category.id,
      title: `Try a ${formatAmount(limitMinor)} limit for ${category.name}`,
      detail: `It has stayed close to ${formatAmount(averageMinor)} a month for three months.`,
      impactMinor: deviationMinor,
      action: { type: 'add_budget', initial: { month, categoryId: category.id, limitMinor } },
    };
  });
}
