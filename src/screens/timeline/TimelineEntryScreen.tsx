import { countPurchases } from '@waypurse/domain/expenses/purchases';
import { listExpenses } from '@waypurse/domain/expenses/queries';
import { formatMoney } from '@waypurse/domain/money/format';
import type { TimelineEntry } from '@waypurse/domain/records/schema';
import { formatInteger } from '@waypurse/domain/text/text';
import { compareSpendingAroundEntry } from '@waypurse/domain/timeline/comparison';
import { formatDuration, formatEntryDates } from '@waypurse/domain/timeline/format';
import { getEntryRange } from '@waypurse/domain/timeline/items';
import { getRangeBreakdown } from '@waypurse/domain/timeline/spending';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/controls/IconButton';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { Section } from '@/components/layout/Section';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { openSheet } from '@/components/overlays/overlayStore';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { CategoryBreakdownSection } from '@/screens/categories/CategoryBreakdownSection';
import { Attachments } from '@/screens/documents/Attachments';
import { ExpenseList } from '@/screens/expenses/ExpenseList';

import { ComparisonSection } from './parts/ComparisonSection';
import { TimelineEntryEditor } from './TimelineEntryEditor';
import { KIND_APPEARANCES } from './timelineKinds';

export function TimelineEntryScreen({ params }: ScreenProps<'TimelineEntry'>): ReactNode {
  return (
    <RecordScreen table="timeline-entries" id={params.id} noun="entry">
      {(entry) => <EntryDetail entry={entry} />}
    </RecordScreen>
  );
}

function EntryDetail({ entry }: { entry: TimelineEntry }): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const { id } = entry;
  const { label, icon } = KIND_APPEARANCES[entry.kind];
  const range = getEntryRange(entry, today);
  const expenses = listExpenses(ledger, range);
  const { totalMinor, lines } = getRangeBreakdown(ledger, range);
  const comparison = compareSpendingAroundEntry(ledger, entry, today);

  return (
    <ExpenseList
      title={entry.title}
      subtitle={formatEntryDates(entry, today)}
      actions={
        <IconButton
          icon="pencil"
          label="Edit entry"
          onPress={() => openSheet(TimelineEntryEditor, { initial: { id } })}
        />
      }
      panel={
        <>
          <HeadlineTile
            label="All spending"
            value={formatMoney(totalMinor, user)}
            badge={
              <>
                <PendingIcon table="timeline-entries" id={id} />
                <Badge label={label} icon={icon} />
              </>
            }
          />
          <StatRow>
            <StatTile label="Length" value={formatDuration(range)} />
            <StatTile label="Expenses" value={formatInteger(countPurchases(expenses))} />
          </StatRow>
        </>
      }
      expenses={expenses}
    >
      {entry.note !== null && <Text selectable>{entry.note}</Text>}
      {comparison && <ComparisonSection comparison={comparison} />}
      <CategoryBreakdownSection lines={lines} filter={range} />
      <Attachments timelineEntryId={id} />
      <Section
        title="Expenses"
        caption={expenses.length === 0 ? 'Nothing is recorded in these dates.' : undefined}
      />
    </ExpenseList>
  );
}
