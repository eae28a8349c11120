import { formatMoney } from '@waypurse/domain/money/format';
import {
  getRangeAhead,
  getSubscriptionCosts,
  listCostsDue,
  listOverdueCosts,
  sumCostsDue,
} from '@waypurse/domain/reminders/costs';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

const DAY_COUNT = 30;

export function ReminderTotals({
  onOpenSubscriptions,
}: {
  onOpenSubscriptions(): void;
}): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const costs = listCostsDue(ledger, getRangeAhead(today, DAY_COUNT), today);
  const overdueMinor = sumCostsDue(listOverdueCosts(ledger, today));
  const { monthlyMinor, yearlyMinor } = getSubscriptionCosts(ledger);
  return (
    <>
      <HeadlineTile
        label={`Due in the next ${DAY_COUNT} days`}
        value={formatMoney(sumCostsDue(costs), user)}
        caption={joinFacts(
          costs.length === 0 ? 'No payments' : formatCount(costs.length, 'payment'),
          overdueMinor > 0 && `plus ${formatMoney(overdueMinor, user)} overdue`,
        )}
      />
      {yearlyMinor > 0 && (
        <StatRow>
          <StatTile
            label="Each month"
            value={formatMoney(monthlyMinor, user)}
            caption="Subscriptions"
            onPress={onOpenSubscriptions}
          />
          <StatTile
            label="Each year"
            value={formatMoney(yearlyMinor, user)}
            caption="Subscriptions"
            onPress={onOpenSubscriptions}
          />
        </StatRow>
      )}
    </>
  );
}
