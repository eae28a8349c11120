import type { LeftToSpendFigures } from '@waypurse/domain/incomes/leftToSpend';
import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';

export function formatDailyAmount(figures: LeftToSpendFigures, unit: MoneyUnit): string {
  return figures.leftMinor < 0
    ? 'More is going out than came in'
    : `${formatMoney(figures.dailyMinor, unit)} a day for ${formatCount(figures.dayCount, 'day')}`;
}
