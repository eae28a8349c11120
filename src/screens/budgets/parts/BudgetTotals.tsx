import { formatCarried } from '@waypurse/domain/budgets/state';
import { type BudgetSummary, sumLimits } from '@waypurse/domain/budgets/summary';
import { formatMonth } from '@waypurse/domain/calendar/format';
import type { Month } from '@waypurse/domain/calendar/month';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { BUDGET_TONES, ProgressBar } from '@/components/ProgressBar';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

import { BudgetStateBadge } from '../BudgetStateBadge';

interface BudgetTotalsProps {
  month: Month;
  summary: BudgetSummary;
}

export function BudgetTotals({ month, summary }: BudgetTotalsProps): ReactNode {
  const { lines, total, carriedMinor } = summary;
  const user = useUser();
  const today = useToday();
  const label =
    month === useCurrentMonth() ? 'Left this month' : `Left in ${formatMonth(month, today)}`;
  return (
    <>
      <HeadlineTile
        label={label}
        value={lines.length === 0 ? '—' : formatMoney(total.remainingMinor, user)}
        color={total.state === 'over' ? 'negative' : 'text'}
        badge={<BudgetStateBadge progress={total} />}
      >
        <ProgressBar
          value={total.spentMinor}
          max={total.limitMinor}
          tone={BUDGET_TONES[total.state]}
        />
      </HeadlineTile>
      <StatRow>
        <StatTile
          label="Limits"
          value={formatMoney(sumLimits(summary), user)}
          caption={carriedMinor === 0 ? undefined : formatCarried(carriedMinor, user)}
        />
        <StatTile label="Used" value={formatMoney(total.spentMinor, user)} />
      </StatRow>
    </>
  );
}
