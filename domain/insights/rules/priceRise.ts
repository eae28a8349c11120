import { DEFAULT_CATEGORIES } from '../../records/defaultCategories';
import { listMonthlyCharges, type MerchantHistory } from '../merchantHistory';
import type { Recommendation, RuleContext } from './rule';

interface PriceRise {
  oldMinor: number;
  newMinor: number;
}

/** A subscription is a monthly charge in that category, or one whose price was the same twice. */
export function getPriceRise(merchant: MerchantHistory): PriceRise | null {
  const [latest, previous, earlier] = listMonthlyCharges(merchant);
  if (!latest || !previous || latest.amountMinor <= previous.amountMinor) return null;
  const isSubscription =
    latest.categoryId === DEFAULT_CATEGORIES.subscriptions.id ||
    previous.amountMinor === earlier?.amountMinor;
  const isExchangeRateChange =
    latest.foreignAmountMinor !== null && latest.foreignAmountMinor === previous.foreignAmountMinor;
  if (!isSubscription || isExchangeRateChange) return null;
  return { oldMinor: previous.amountMinor, newMinor: latest.amountMinor };
}

export function findPriceRises({ merchants, formatAmount }: RuleContext): Recommendation[] {
  return merchants.flatMap((merchant) => {
    const rise = getPriceRise(merchant);
    if (!rise) return [];
    const yearlyMinor = (rise.newMinor - rise.oldMinor) * 12;
    return {
      kind: 'price_rise',
      subject: merchant.key,
      title: `${merchant.name} went up to ${formatAmount(rise.newMinor)}`,
      detail: `It was ${formatAmount(rise.oldMinor)} a month. That’s ${formatAmount(yearlyMinor)} more a year.`,
      impactMinor: yearlyMinor,
      action: { type: 'open_merchant', name: merchant.name },
    };
  });
}
