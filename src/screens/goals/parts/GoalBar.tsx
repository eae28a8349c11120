import type { GoalProgress } from '@waypurse/domain/goals/progress';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { ProgressSummary } from '@/components/ProgressSummary';
import { useUser } from '@/data/ledger';

export function GoalBar({ progress }: { progress: GoalProgress }): ReactNode {
  const user = useUser();
  const { goal, percent, remainingMinor } = progress;
  return (
    <ProgressSummary
      value={percent}
      max={100}
      caption={`${percent}% of ${formatMoney(goal.targetMinor, user)}`}
      status={remainingMinor === 0 ? 'Reached' : `${formatMoney(remainingMinor, user)} to go`}
    />
  );
}
