import { describeCommitment, type EventProgress } from '@waypurse/domain/events/progress';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useUser } from '@/data/ledger';
import { BudgetBar } from '@/screens/budgets/BudgetBar';

/** Linked spending against the budget, followed by what unpaid reminders commit. */
export function EventBar({ progress }: { progress: EventProgress }): ReactNode {
  const user = useUser();
  const { budget, spentMinor, committedMinor } = progress;
  const commitment = describeCommitment(progress, user);
  return (
    <Stack gap="xxs">
      {budget ? (
        <BudgetBar progress={budget} committedMinor={committedMinor} />
      ) : (
        <Text variant="caption">
          {joinFacts(`${formatMoney(spentMinor, user)} spent`, 'No budget')}
        </Text>
      )}
      {commitment !== null && <Text variant="caption">{commitment}</Text>}
    </Stack>
  );
}
