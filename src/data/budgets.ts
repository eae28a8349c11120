import { buildBudgetCopies } from '@waypurse/domain/budgets/copy';
import { formatMonth } from '@waypurse/domain/calendar/format';
import type { Month } from '@waypurse/domain/calendar/month';

import { useCommit, useLedger } from './ledger';

export interface BudgetCopy {
  /** How many of the previous month's limits `month` lacks. */
  copyableCount: number;
  copyLimits(): Promise<void>;
}

export function useBudgetCopy(month: Month): BudgetCopy {
  const commit = useCommit();
  return {
    copyableCount: buildBudgetCopies(useLedger(), month).length,
    copyLimits: () =>
      commit(`Limits for ${formatMonth(month)}`, (ledger) => buildBudgetCopies(ledger, month)),
  };
}
