import { type BudgetProgress, formatRemaining } from '@waypurse/domain/budgets/state';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { BUDGET_TONES } from '@/components/ProgressBar';
import { ProgressSummary } from '@/components/ProgressSummary';
import { useUser } from '@/data/ledger';

interface BudgetBarProps {
  progress: BudgetProgress;
  /** Replaces `£85.00 of £100.00`. */
  caption?: string;
  committedMinor?: number;
}

/** Spending against a limit, with what is left or over. */
export function BudgetBar({ progress, caption, committedMinor }: BudgetBarProps): ReactNode {
  const user = useUser();
  const { spentMinor, limitMinor, remainingMinor, state } = progress;
  return (
    <ProgressSummary
      value={spentMinor}
      max={limitMinor}
      committed={committedMinor}
      tone={BUDGET_TONES[state]}
      caption={caption ?? `${formatMoney(spentMinor, user)} of ${formatMoney(limitMinor, user)}`}
      status={formatRemaining(remainingMinor, user)}
    />
  );
}
