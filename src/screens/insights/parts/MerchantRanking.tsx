import type { DayRange } from '@waypurse/domain/calendar/day';
import { describeRange } from '@waypurse/domain/insights/period';
import { rankMerchants } from '@waypurse/domain/merchants/spending';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { Section } from '@/components/layout/Section';
import { ExpandableRows } from '@/components/rows/ExpandableRows';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { MerchantRow } from './MerchantRow';

export function MerchantRanking({ range }: { range: DayRange }): ReactNode {
  const today = useToday();
  const merchants = rankMerchants(useLedger(), range);
  if (merchants.length === 0) return null;
  return (
    <Section
      title="Top merchants"
      caption={joinFacts('All spending, with events', describeRange(range, today))}
    >
      <ExpandableRows
        noun="merchants"
        items={merchants}
        renderItem={(merchant) => (
          <MerchantRow
            key={merchant.key}
            merchant={merchant}
            subtitle={
              merchant.visitCount === 0 ? 'Refunds only' : formatCount(merchant.visitCount, 'visit')
            }
            amountMinor={merchant.totalMinor}
            range={range}
          />
        )}
      />
    </Section>
  );
}
