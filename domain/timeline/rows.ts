import { type Day, getYear } from '../calendar/day';
import { groupBy } from '../collections/maps';
import type { TimelineItem } from './items';

export type TimelineRow = { key: string } & (
  | { type: 'year'; year: number; itemCount: number }
  | { type: 'today' }
  | { type: 'item'; item: TimelineItem }
);

/**
 * Puts a heading before each year of `items`, which are sorted with the latest first. If any item
 * starts after `today`, a marker follows the last of those.
 */
export function buildTimelineRows(items: readonly TimelineItem[], today: Day): TimelineRow[] {
  const nextItem = items.findLast(({ range }) => range.start > today);
  const rows: TimelineRow[] = [];
  for (const [year, yearItems] of groupBy(items, ({ range }) => getYear(range.start))) {
    rows.push({ type: 'year', key: String(year), year, itemCount: yearItems.length });
    for (const item of yearItems) {
      rows.push({ type: 'item', key: item.key, item });
      if (item === nextItem) rows.push({ type: 'today', key: 'today' });
    }
  }
  return rows;
}
