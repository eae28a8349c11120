import { countDaysBetween, type Day, getYear, getYearRange } from '../calendar/day';
import { groupBy } from '../collections/maps';
import { TIMELINE_KINDS } from '../records/tables/timeline';
import type { TimelineItem, TimelineKind } from './items';

const MAX_TICK_COUNT = 5;
/** A label starts at its tick, and needs room after it. */
const MAX_TICK_POSITION = 0.9;

/** Each position is a fraction of the axis, which spans whole years and includes today. */
export interface TimelineOverview {
  firstYear: number;
  lastYear: number;
  todayPosition: number;
  ticks: { year: number; position: number }[];
  /** One for each kind that has an item. */
  lanes: { kind: TimelineKind; spans: { start: number; end: number }[] }[];
}

/** Lays out `items` along one axis. Returns null if none of them has a kind. */
export function buildTimelineOverview(
  items: readonly TimelineItem[],
  today: Day,
): TimelineOverview | null {
  const laneItems = items.filter(({ kind }) => kind !== null);
  if (laneItems.length === 0) return null;

  const years = [today, ...laneItems.flatMap(({ range }) => [range.start, range.end])].map(getYear);
  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);
  const axisStart = getYearRange(firstYear).start;
  const dayCount = countDaysBetween(axisStart, getYearRange(lastYear).end);
  const getPosition = (day: Day): number => countDaysBetween(axisStart, day) / dayCount;

  const yearCount = lastYear - firstYear + 1;
  const tickInterval = Math.ceil(yearCount / MAX_TICK_COUNT);
  const ticks = Array.from({ length: Math.ceil(yearCount / tickInterval) }, (_, index) => {
    const year = firstYear + index * tickInterval;
    return { year, position: getPosition(getYearRange(year).start) };
  }).filter(({ position }) => position <= MAX_TICK_POSITION);

  const itemsByKind = groupBy(laneItems, ({ kind }) => kind);
  const lanes = TIMELINE_KINDS.map((kind) => ({
    kind,
    spans: (itemsByKind.get(kind) ?? []).map(({ range }) => ({
      start: getPosition(range.start),
      end: getPosition(range.end),
    })),
  })).filter(({ spans }) => spans.length > 0);

  return { firstYear, lastYear, todayPosition: getPosition(today), ticks, lanes };
}
