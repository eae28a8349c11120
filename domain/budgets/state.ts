import type { MoneyUnit } from '../money/amount';
import { formatMoney } from '../money/format';

export type BudgetState = 'ok' | 'warning' | 'over';

/** Spending against a limit. */
export interface BudgetProgress {
  limitMinor: number;
  spentMinor: number;
  /** Negative when the limit is exceeded. */
  remainingMinor: number;
  state: BudgetState;
}

const WARNING_PERCENT = 80;

/** Below 80% of the limit is ok, 80% to 100% is a warning, and above 100% is over. */
export function getBudgetState(spentMinor: number, limitMinor: number): BudgetState {
  if (spentMinor <= 0) return 'ok';
  if (spentMinor > limitMinor) return 'over';
  return spentMinor * 100 >= limitMinor * WARNING_PERCENT ? 'warning' : 'ok';
}

export function getBudgetProgress(spentMinor: number, limitMinor: number): BudgetProgress {
  return {
    limitMinor,
    spentMinor,
    remainingMinor: limitMinor - spentMinor,
    state: getBudgetState(spentMinor, limitMinor),
  };
}

/** `£15.00 left` or `£16.00 over`. */
export function formatRemaining(remainingMinor: number, unit: MoneyUnit): string {
  return `${formatMoney(Math.abs(remainingMinor), unit)} ${remainingMinor < 0 ? 'over' : 'left'}`;
}

/** `£30.00 rolled over` or `£20.00 overspent earlier`. */
export function formatCarried(carriedMinor: number, unit: MoneyUnit): string {
  const amount = formatMoney(Math.abs(carriedMinor), unit);
  return `${amount} ${carriedMinor < 0 ? 'overspent earlier' : 'rolled over'}`;
}
