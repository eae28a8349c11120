import { formatDayRange } from '@waypurse/domain/calendar/format';
import { formatMoney } from '@waypurse/domain/money/format';
import type { StatementTotals } from '@waypurse/domain/statements/totals';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useUser } from '@/data/ledger';

/** `children` is a second `StatTile`, beside the money in. */
export function TotalsPanel({
  totals,
  children,
}: {
  totals: StatementTotals;
  children?: ReactNode;
}): ReactNode {
  const user = useUser();
  const { firstDate: start, lastDate: end } = totals;
  return (
    <>
      <HeadlineTile
        label="Money out"
        value={formatMoney(totals.outMinor, user)}
        caption={joinFacts(
          formatCount(totals.outCount, 'expense'),
          start && end && formatDayRange({ start, end }),
        )}
      />
      <StatRow>
        <StatTile
          label="Money in"
          value={formatMoney(totals.inMinor, user, { showPlus: true })}
          color={totals.inMinor > 0 ? 'positive' : undefined}
          caption={formatCount(totals.inCount, 'row')}
        />
        {children}
      </StatRow>
    </>
  );
}
