import { formatMoney } from '@waypurse/domain/money/format';
import { listCostsDueSoon, SOON_DAY_COUNT } from '@waypurse/domain/reminders/briefing';
import { sumCostsDue } from '@waypurse/domain/reminders/costs';
import type { ReactNode } from 'react';

import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { CostDueRow } from './CostDueRow';
import { BriefingSection } from './list/BriefingSection';

export function CostsDueSoon(): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const costs = listCostsDueSoon(ledger, today);
  return (
    <BriefingSection
      title={`Due in the next ${SOON_DAY_COUNT} days`}
      caption={`${formatMoney(sumCostsDue(costs), user)} in all`}
      items={costs}
      renderItem={(cost) => <CostDueRow key={cost.reminder.id + cost.day} cost={cost} />}
    />
  );
}
