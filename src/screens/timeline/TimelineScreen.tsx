import { useNavigation } from '@react-navigation/native';
import { getYear, getYearRange } from '@waypurse/domain/calendar/day';
import { formatMoney } from '@waypurse/domain/money/format';
import { listTimelineItems, type TimelineKind } from '@waypurse/domain/timeline/items';
import { buildTimelineOverview } from '@waypurse/domain/timeline/overview';
import { buildTimelineRows, type TimelineRow } from '@waypurse/domain/timeline/rows';
import { getRangeBreakdown } from '@waypurse/domain/timeline/spending';
import { type ReactNode, useState } from 'react';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { IconButton } from '@/components/controls/IconButton';
import type { Option } from '@/components/controls/option';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelList } from '@/components/layout/PanelList';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { ItemRow } from './parts/ItemRow';
import { OverviewCard } from './parts/OverviewCard';
import { TodayRow } from './parts/TodayRow';
import { YearRow } from './parts/YearRow';
import { TimelineEntryEditor } from './TimelineEntryEditor';
import { KIND_APPEARANCES, KIND_OPTIONS } from './timelineKinds';

const FILTER_OPTIONS: Option<TimelineKind | null>[] = [
  { value: null, label: 'All' },
  ...KIND_OPTIONS,
];

export function TimelineScreen(): ReactNode {
  const { navigate } = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const [kind, setKind] = useState<TimelineKind | null>(null);
  const items = listTimelineItems(ledger, today);
  const overview = buildTimelineOverview(items, today);
  const rows = buildTimelineRows(
    kind === null ? items : items.filter((item) => item.kind === kind),
    today,
  );
  const yearRange = getYearRange(getYear(today));

  function addEntry(): void {
    // Clearing the filter shows the new entry, whichever kind it was given.
    openSheet(TimelineEntryEditor, {
      initial: { kind: kind ?? undefined },
      onSaved: () => setKind(null),
    });
  }

  function renderRow(row: TimelineRow): ReactNode {
    if (row.type === 'today') return <TodayRow />;
    if (row.type === 'item') return <ItemRow item={row.item} isLast={row === rows.at(-1)} />;
    return <YearRow year={row.year} itemCount={row.itemCount} isFirst={row === rows[0]} />;
  }

  return (
    <PanelList
      title="Timeline"
      actions={<IconButton icon="plus" label="Add entry" onPress={addEntry} />}
      panel={
        <>
          <HeadlineTile
            label="All spending this year"
            value={formatMoney(getRangeBreakdown(ledger, yearRange).totalMinor, user)}
            onPress={() => navigate('FilteredExpenses', yearRange)}
          />
          {overview && <OverviewCard overview={overview} selectedKind={kind} />}
        </>
      }
      items={rows}
      gap="none"
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon={kind === null ? 'timeline-text' : KIND_APPEARANCES[kind].icon}
          title={kind === null ? 'Your story starts here' : `No ${kind} entries`}
          message="Add a job, a move or a journey, and see it beside what it cost. Events, vehicles and goals that you reach appear by themselves."
          action={{ label: 'Add an entry', onPress: addEntry }}
        />
      }
    >
      {(items.length > 0 || kind !== null) && (
        <ChipGroup label="Show" options={FILTER_OPTIONS} value={kind} onChange={setKind} />
      )}
    </PanelList>
  );
}
