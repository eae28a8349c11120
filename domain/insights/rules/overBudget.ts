import type { Recommendation, RuleContext } from './rule';

export function findExceededBudgets({
  budgets,
  month,
  formatAmount,
}: RuleContext): Recommendation[] {
  return budgets.lines
    .filter(({ state }) => state === 'over')
    .map(({ category, spentMinor, limitMinor, remainingMinor }) => ({
      kind: 'over_budget',
      subject: category.id,
      title: `${category.name} is ${formatAmount(-remainingMinor)} over budget`,
      detail: `You’ve spent ${formatAmount(spentMinor)} this month, with ${formatAmount(limitMinor)} available.`,
      impactMinor: -remainingMinor,
      action: {
        type: 'open_expenses',
        filter: { month, categoryId: category.id, isEverydayOnly: true },
      },
    }));
}
