/** Readers for route params, which a deep link can fill with anything. Each drops what is invalid. */
import { type Day, isDay } from '@waypurse/domain/calendar/day';
import type { Month } from '@waypurse/domain/calendar/month';

export function readTextParam(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

export function readDayParam(value: unknown): Day | undefined {
  return typeof value === 'string' && isDay(value) ? value : undefined;
}

export function readMonthParam(value: unknown): Month | undefined {
  return typeof value === 'string' && isDay(`${value}-01`) ? (value as Month) : undefined;
}

export function readFlagParam(value: unknown): boolean {
  return value === true || value === 'true';
}
