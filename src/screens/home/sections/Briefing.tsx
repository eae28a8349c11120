import { getBriefing } from '@waypurse/domain/insights/briefing';
import { SOON_DAY_COUNT } from '@waypurse/domain/reminders/briefing';
import { type ReactNode, useDeferredValue } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { Recommendations } from '@/screens/insights/Recommendations';
import { CostsDueSoon } from '@/screens/reminders/CostsDueSoon';
import { OverdueReminders } from '@/screens/reminders/OverdueReminders';

import { BudgetWarnings } from './BudgetWarnings';

/** What needs the user today, most urgent first. */
export function Briefing(): ReactNode {
  // After a save, the totals and the new row are painted before the rules run again.
  const ledger = useDeferredValue(useLedger());
  const { warnings, recommendations, hasNoAlerts } = getBriefing(ledger, useToday());
  return (
    <>
      {hasNoAlerts && (
        <Banner
          tone="positive"
          title="Nothing needs you today"
          message={`No budget warnings, nothing overdue, and no costs due in the next ${SOON_DAY_COUNT} days.`}
        />
      )}
      <OverdueReminders />
      <BudgetWarnings warnings={warnings} />
      <CostsDueSoon />
      <Recommendations recommendations={recommendations} />
    </>
  );
}
