import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@waypurse/domain/calendar/day';
import { getCashFlow } from '@waypurse/domain/incomes/cashFlow';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { Money } from '@/components/Money';
import { ProgressBar } from '@/components/ProgressBar';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLedger, useRows } from '@/data/ledger';

/** Income against all spending in `range`. It is absent until the account has an income. */
export function CashFlowCard({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  if (useRows('incomes').length === 0) return null;

  const { incomeMinor, spentMinor, netMinor } = getCashFlow(ledger, range);
  const max = Math.max(incomeMinor, spentMinor);
  return (
    <Section title="In and out">
      <RowGroup>
        <ListRow
          title="Money in"
          trailing={<Money amountMinor={incomeMinor} isInflow />}
          onPress={() => navigation.navigate('Income', range)}
        >
          <ProgressBar value={incomeMinor} max={max} />
        </ListRow>
        <ListRow
          title="Money out"
          subtitle="All spending, with events"
          trailing={<Money amountMinor={spentMinor} />}
          onPress={() => navigation.navigate('FilteredExpenses', range)}
        >
          <ProgressBar value={spentMinor} max={max} hue="slate" />
        </ListRow>
        <ListRow
          title={netMinor < 0 ? 'Shortfall' : 'Left over'}
          trailing={<Money amountMinor={netMinor} color={netMinor < 0 ? 'negative' : 'text'} />}
        />
      </RowGroup>
    </Section>
  );
}
