import type { DayRange } from '@waypurse/domain/calendar/day';
import { describeRange } from '@waypurse/domain/insights/period';
import type { MerchantSpending } from '@waypurse/domain/merchants/spending';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatInteger } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

interface MerchantTotalsProps {
  spending: MerchantSpending;
  /** Null for all time. */
  range: DayRange | null;
}

export function MerchantTotals({ spending, range }: MerchantTotalsProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const { totalMinor, visitCount, averageMinor } = spending;
  return (
    <>
      <HeadlineTile
        label="Total spent"
        value={formatMoney(totalMinor, user)}
        caption={joinFacts(range ? describeRange(range, today) : 'All time', 'Everyday and events')}
      />
      <StatRow>
        <StatTile label="Visits" value={formatInteger(visitCount)} />
        <StatTile
          label="Average visit"
          value={averageMinor === null ? '—' : formatMoney(averageMinor, user)}
        />
      </StatRow>
    </>
  );
}
