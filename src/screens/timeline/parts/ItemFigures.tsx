import { buildCategoryBreakdown, sumByCategory } from '@waypurse/domain/categories/breakdown';
import { listEventExpenses } from '@waypurse/domain/events/links';
import type { LifeEvent, TimelineEntry } from '@waypurse/domain/records/schema';
import { compareSpendingAroundEntry } from '@waypurse/domain/timeline/comparison';
import { getEntryRange, type TimelineItem } from '@waypurse/domain/timeline/items';
import { getRangeBreakdown, precedesRecords } from '@waypurse/domain/timeline/spending';
import type { ComponentProps, ReactNode } from 'react';

import { CategoryStrip } from '@/components/CategoryStrip';
import { Inline, Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

/** The amounts of an item. They are computed here, so only for the rows that are rendered. */
export function ItemFigures({ item }: { item: TimelineItem }): ReactNode {
  if (item.source === 'entry') return <EntryFigures entry={item.row} />;
  if (item.source === 'event') return <EventFigures event={item.row} />;
  if (item.source === 'goal')
    return <FigureLine label="Saved" amountMinor={item.row.targetMinor} />;
  if (item.priceMinor === null) return null;
  const isSale = item.source === 'vehicleSale';
  return (
    <FigureLine
      label={isSale ? 'Sold for' : 'Bought for'}
      amountMinor={item.priceMinor}
      isInflow={isSale}
    />
  );
}

function EntryFigures({ entry }: { entry: TimelineEntry }): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const range = getEntryRange(entry, today);
  const { totalMinor, lines } = getRangeBreakdown(ledger, range);
  const comparison = compareSpendingAroundEntry(ledger, entry, today);
  const isPlanned = range.start > today && lines.length === 0;
  if (isPlanned || precedesRecords(ledger, range.end)) return null;
  return (
    <Stack gap="sm">
      <CategoryStrip lines={lines} />
      <FigureLine
        label={range.start === range.end ? 'Spent that day' : 'Spent in this time'}
        amountMinor={totalMinor}
      />
      {comparison && (
        <Stack gap="xxs">
          <FigureLine
            label="Monthly before"
            variant="strongCaption"
            amountMinor={comparison.before.averageMinor}
          />
          <FigureLine
            label="Monthly after"
            variant="strongCaption"
            amountMinor={comparison.after.averageMinor}
          />
        </Stack>
      )}
    </Stack>
  );
}

function EventFigures({ event }: { event: LifeEvent }): ReactNode {
  const ledger = useLedger();
  const { totalMinor, lines } = buildCategoryBreakdown(
    ledger,
    sumByCategory(listEventExpenses(ledger, event.id)),
  );
  if (lines.length === 0) {
    return event.budgetMinor > 0 && <FigureLine label="Budget" amountMinor={event.budgetMinor} />;
  }
  return (
    <Stack gap="sm">
      <CategoryStrip lines={lines} />
      <FigureLine label="Spent on it" amountMinor={totalMinor} />
    </Stack>
  );
}

function FigureLine({
  label,
  ...money
}: ComponentProps<typeof Money> & { label: string }): ReactNode {
  return (
    <Inline gap="xs" justify="space-between" wrap>
      <Text variant="caption">{label}</Text>
      <Money {...money} />
    </Inline>
  );
}
