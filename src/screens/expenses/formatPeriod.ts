import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay, formatDayRange, formatMonth } from '@waypurse/domain/calendar/format';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';

export function formatPeriod({ month, start, end }: ExpenseFilter, today: Day): string {
  if (month) return formatMonth(month, today);
  if (start && end) return formatDayRange({ start, end }, today);
  if (start) return `Since ${formatDay(start, today)}`;
  return end ? `Until ${formatDay(end, today)}` : 'All time';
}
