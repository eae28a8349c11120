import { sumExpenses } from '../../expenses/amounts';
import { getAverageAmount } from '../../money/amount';
import { formatInteger } from '../../text/text';
import { getPriceRise } from './priceRise';
import type { Recommendation, RuleContext } from './rule';

const MAX_INCREASE_PERCENT = 30;

/** The average is of those of the last three months in which the merchant had spending. */
export function findMerchantIncreases({ merchants, formatAmount }: RuleContext): Recommendation[] {
  return merchants.flatMap((merchant) => {
    const totals = merchant.baseline.map(sumExpenses).filter((totalMinor) => totalMinor > 0);
    if (totals.length === 0) return [];
    const averageMinor = getAverageAmount(totals);
    const spentMinor = sumExpenses(merchant.current);
    const increaseMinor = spentMinor - averageMinor;
    // A price rise has its own recommendation.
    if (increaseMinor * 100 <= averageMinor * MAX_INCREASE_PERCENT || getPriceRise(merchant))
      return [];

    const percent = Math.round((increaseMinor * 100) / averageMinor);
    return {
      kind: 'merchant_increase',
      subject: merchant.key,
      title: `Spending at ${merchant.name} is up ${formatInteger(percent)}%`,
      detail: `${formatAmount(spentMinor)} this month, against an average of ${formatAmount(averageMinor)}.`,
      impactMinor: increaseMinor,
      action: { type: 'open_merchant', name: merchant.name },
    };
  });
}
