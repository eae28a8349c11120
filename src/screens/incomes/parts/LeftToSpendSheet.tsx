import { useNavigation } from '@react-navigation/native';
import { formatDay, formatDayRange } from '@waypurse/domain/calendar/format';
import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { Money } from '@/components/Money';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { formatDailyAmount } from './formatDailyAmount';
import { PaydayNotice } from './PaydayNotice';

/** The sum behind Home's figure. Each term opens the records that make it up. */
export function LeftToSpendSheet(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const today = useToday();
  const month = useCurrentMonth();
  const figures = getLeftToSpend(useLedger(), today);

  return (
    <Sheet title="Left to spend" subtitle={formatDayRange(figures.range, today)}>
      <RowGroup>
        <TermRow
          title="Income"
          subtitle="Logged this month"
          amountMinor={figures.incomeMinor}
          onOpen={() => navigation.navigate('Income', { month })}
        />
        <TermRow
          title="Spent"
          subtitle="Everyday and events"
          amountMinor={-figures.spentMinor}
          onOpen={() => navigation.navigate('FilteredExpenses', { month })}
        />
        <TermRow
          title="Saved"
          subtitle="Towards your goals"
          amountMinor={-figures.savedMinor}
          onOpen={() => navigation.navigate('Goals')}
        />
        <TermRow
          title="Bills to pay"
          subtitle={`Due by ${formatDay(figures.range.end, today)}`}
          amountMinor={-figures.unpaidMinor}
          onOpen={() => navigation.navigate('Reminders')}
        />
      </RowGroup>
      <HeadlineTile
        label="That leaves"
        value={formatMoney(figures.leftMinor, user)}
        color={figures.leftMinor < 0 ? 'negative' : 'text'}
        caption={formatDailyAmount(figures, user)}
      />
      <PaydayNotice />
    </Sheet>
  );
}

interface TermRowProps {
  title: string;
  subtitle: string;
  /** What the term adds to the sum. */
  amountMinor: number;
  onOpen(): void;
}

function TermRow({ amountMinor, onOpen, ...texts }: TermRowProps): ReactNode {
  const { close } = useSheet();
  return (
    <ListRow
      {...texts}
      trailing={<Money amountMinor={amountMinor} isInflow={amountMinor > 0} />}
      hasChevron
      onPress={() => {
        close();
        onOpen();
      }}
    />
  );
}
