import type { Day, DayRange } from '../calendar/day';
import { getEventRange } from '../events/schedule';
import { getReachedDay } from '../goals/saved';
import { findRows, type Ledger, listRows } from '../ledger/ledger';
import type { LifeEvent, SavingsGoal, TimelineEntry, Vehicle } from '../records/schema';
import { compareStrings } from '../text/text';

export type TimelineKind = TimelineEntry['kind'];

/** Only an `entry` is stored. The other sources derive from their own records. */
export type TimelineItem = {
  key: string;
  title: string;
  /** The filter under which it appears. With null, it appears only when there is no filter. */
  kind: TimelineKind | null;
  range: DayRange;
} & (
  | { source: 'entry'; row: TimelineEntry }
  | { source: 'event'; row: LifeEvent }
  | { source: 'goal'; row: SavingsGoal }
  | { source: 'vehiclePurchase' | 'vehicleSale'; row: Vehicle; priceMinor: number | null }
);

const KINDS_BY_EVENT_TYPE: Record<LifeEvent['type'], TimelineKind | null> = {
  holiday: 'travel',
  business_trip: 'travel',
  birthday: 'family',
  wedding: 'family',
  education: 'education',
  party: null,
  custom: null,
};

/** Whether an entry of `kind` that has no end date runs to today. Otherwise it lasts one day. */
export function isOpenEndedKind(kind: TimelineKind | null): boolean {
  return kind === 'employment' || kind === 'education';
}

export function isOngoing({ kind, startDate, endDate }: TimelineEntry, today: Day): boolean {
  return endDate === null && isOpenEndedKind(kind) && startDate <= today;
}

export function getEntryRange(entry: TimelineEntry, today: Day): DayRange {
  const end = isOngoing(entry, today) ? today : (entry.endDate ?? entry.startDate);
  return { start: entry.startDate, end };
}

function createEntryItem(row: TimelineEntry, today: Day): TimelineItem {
  const { id: key, title, kind } = row;
  return { source: 'entry', row, key, title, kind, range: getEntryRange(row, today) };
}

function createEventItem(row: LifeEvent): TimelineItem {
  const kind = KINDS_BY_EVENT_TYPE[row.type];
  return { source: 'event', row, key: row.id, title: row.name, kind, range: getEventRange(row) };
}

function listGoalItems(ledger: Ledger, row: SavingsGoal): TimelineItem[] {
  const day = getReachedDay(row, findRows(ledger, 'contributions', 'goalId', row.id));
  if (day === null) return [];
  const range = { start: day, end: day };
  return [{ source: 'goal', row, key: row.id, title: row.name, kind: 'achievement', range }];
}

function listVehicleItems(row: Vehicle): TimelineItem[] {
  const transactions = [
    { source: 'vehiclePurchase', day: row.purchaseDate, priceMinor: row.purchasePriceMinor },
    { source: 'vehicleSale', day: row.saleDate, priceMinor: row.salePriceMinor },
  ] as const;
  return transactions.flatMap(({ source, day, priceMinor }) => {
    if (day === null) return [];
    const key = `${source}:${row.id}`;
    return {
      source,
      row,
      key,
      title: row.name,
      kind: null,
      range: { start: day, end: day },
      priceMinor,
    };
  });
}

/** Entries, events, vehicles bought and sold, and goals reached, with the latest start first. */
export function listTimelineItems(ledger: Ledger, today: Day): TimelineItem[] {
  return [
    ...listRows(ledger, 'timeline-entries').map((entry) => createEntryItem(entry, today)),
    ...listRows(ledger, 'events').map(createEventItem),
    ...listRows(ledger, 'savings-goals').flatMap((goal) => listGoalItems(ledger, goal)),
    ...listRows(ledger, 'vehicles').flatMap(listVehicleItems),
  ].sort(
    (left, right) =>
      compareStrings(right.range.start, left.range.start) || compareStrings(right.key, left.key),
  );
}
