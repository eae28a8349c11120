import { countDaysBetween, type Day, type DayRange } from '../calendar/day';
import { type Ledger, listRows } from '../ledger/ledger';
import type { LifeEvent } from '../records/schema';
import { compareNames, compareStrings, formatCount } from '../text/text';

export const EVENT_PHASES = ['current', 'upcoming', 'past'] as const;
export type EventPhase = (typeof EVENT_PHASES)[number];

/** An event without an end date lasts one day. */
export function getEventRange({ startDate, endDate }: LifeEvent): DayRange {
  return { start: startDate, end: endDate ?? startDate };
}

export function getEventPhase(event: LifeEvent, today: Day): EventPhase {
  const { start, end } = getEventRange(event);
  if (today < start) return 'upcoming';
  return today > end ? 'past' : 'current';
}

export function isTrip({ type }: LifeEvent): boolean {
  return type === 'holiday' || type === 'business_trip';
}

/** The events in `phase`, starting with the one whose start is nearest to `today`. */
export function listEventsInPhase(ledger: Ledger, phase: EventPhase, today: Day): LifeEvent[] {
  const direction = phase === 'upcoming' ? 1 : -1;
  return listRows(ledger, 'events')
    .filter((event) => getEventPhase(event, today) === phase)
    .sort(
      (left, right) =>
        direction * compareStrings(left.startDate, right.startDate) ||
        compareNames(left.name, right.name),
    );
}

/** Every event: current ones, then upcoming, then past. */
export function listEvents(ledger: Ledger, today: Day): LifeEvent[] {
  return EVENT_PHASES.flatMap((phase) => listEventsInPhase(ledger, phase, today));
}

/** The holiday or business trip whose dates include `day`. Of several, the last to start. */
export function findCurrentTrip(ledger: Ledger, day: Day): LifeEvent | undefined {
  return listEventsInPhase(ledger, 'current', day).find(isTrip);
}

/** `In 12 days`, `Tomorrow`, `Today`, `Day 3 of 7` or `Ended`. */
export function describeEventTiming(event: LifeEvent, today: Day): string {
  const { start, end } = getEventRange(event);
  if (today > end) return 'Ended';
  const daysUntilStart = countDaysBetween(today, start);
  if (daysUntilStart > 1) return `In ${formatCount(daysUntilStart, 'day')}`;
  if (daysUntilStart === 1) return 'Tomorrow';
  if (start === end) return 'Today';
  return `Day ${countDaysBetween(start, today) + 1} of ${countDaysBetween(start, end) + 1}`;
}
