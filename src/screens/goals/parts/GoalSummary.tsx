import { formatDay, formatMonth } from '@waypurse/domain/calendar/format';
import { formatProjection } from '@waypurse/domain/goals/insight';
import type { GoalProgress } from '@waypurse/domain/goals/progress';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

import { getGoalBadge } from './getGoalBadge';
import { GoalBar } from './GoalBar';

export function GoalSummary({ progress }: { progress: GoalProgress }): ReactNode {
  const user = useUser();
  const today = useToday();
  const { goal, savedMinor, paceMinor, reachedDay, projectedMonth, requiredMonthlyMinor } =
    progress;
  return (
    <>
      <HeadlineTile
        label="Saved"
        value={formatMoney(savedMinor, user)}
        badge={
          <>
            <PendingIcon table="savings-goals" id={goal.id} />
            <Badge {...getGoalBadge(progress, today)} />
          </>
        }
      >
        <GoalBar progress={progress} />
      </HeadlineTile>
      <StatRow>
        {reachedDay === null ? (
          <StatTile
            label="Projected"
            value={formatProjection(progress)}
            caption={projectedMonth === null ? 'At this pace' : formatMonth(projectedMonth)}
          />
        ) : (
          <StatTile
            label="Reached"
            value={formatDay(reachedDay)}
            caption={`Began ${formatDay(goal.startDate)}`}
          />
        )}
        <StatTile
          label="Per month"
          value={formatMoney(paceMinor, user)}
          caption={
            requiredMonthlyMinor === null
              ? 'Recent average'
              : `Needs ${formatMoney(requiredMonthlyMinor, user)}`
          }
        />
      </StatRow>
    </>
  );
}
