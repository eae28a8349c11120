import { sumEventProgress } from '@waypurse/domain/events/progress';
import type { EventPhase } from '@waypurse/domain/events/schedule';
import { formatMoney } from '@waypurse/domain/money/format';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useLedger, useRows, useUser } from '@/data/ledger';

interface EventTotalsProps {
  phase: EventPhase;
  events: readonly LifeEvent[];
}

export function EventTotals({ phase, events }: EventTotalsProps): ReactNode {
  const user = useUser();
  const hasEvents = useRows('events').length > 0;
  const { spentMinor, budgetMinor, committedMinor } = sumEventProgress(useLedger(), events);
  return (
    <>
      <HeadlineTile
        label={`Spent on ${phase} events`}
        value={formatMoney(spentMinor, user)}
        caption="Kept out of your everyday budgets"
      />
      {hasEvents && (
        <StatRow>
          <StatTile label="Budgeted" value={formatMoney(budgetMinor, user)} />
          <StatTile label="Committed" value={formatMoney(committedMinor, user)} />
        </StatRow>
      )}
    </>
  );
}
