import { getBriefing } from '@waypurse/domain/insights/briefing';
import { createRuleContext } from '@waypurse/domain/insights/recommendations';
import type { RuleContext } from '@waypurse/domain/insights/rules/rule';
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
  return <BriefingItems context={createRuleContext(ledger, useToday())} />;
}

/** A component of its own, so that React can yield between building `context` and using it. */
function BriefingItems({ context }: { context: RuleContext }): ReactNode {
  const { warnings, recommendations, hasNoAlerts } = getBriefing(context);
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
