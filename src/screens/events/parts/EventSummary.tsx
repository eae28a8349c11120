import { getEventProgress } from '@waypurse/domain/events/progress';
import { describeEventTiming } from '@waypurse/domain/events/schedule';
import { formatMoney } from '@waypurse/domain/money/format';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { EventBar } from './EventBar';

export function EventSummary({ event }: { event: LifeEvent }): ReactNode {
  const user = useUser();
  const today = useToday();
  const progress = getEventProgress(useLedger(), event);
  const { budget } = progress;
  return (
    <>
      <HeadlineTile
        label="Spent"
        value={formatMoney(progress.spentMinor, user)}
        badge={
          <>
            <PendingIcon table="events" id={event.id} />
            {budget?.state === 'over' && (
              <Badge label="Over budget" tone="negative" icon="alert-circle" />
            )}
          </>
        }
      >
        <EventBar progress={progress} />
      </HeadlineTile>
      <StatRow>
        <StatTile label="Budget" value={budget ? formatMoney(budget.limitMinor, user) : '—'} />
        <StatTile label="When" value={describeEventTiming(event, today)} />
      </StatRow>
    </>
  );
}
