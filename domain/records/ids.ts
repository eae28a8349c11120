import { parse, v5 } from 'uuid';

import type { Month } from '../calendar/month';

// Part of the stored format: a different namespace would change every derived id.
const NAMESPACE = parse('7d1f3c52-8a46-4e0b-9b7e-52c6a1d0f3a9');

/** A UUID that every phone computes alike, for a record that two phones could both create. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  const versionDigit = id[14];
  return versionDigit === '5';
}

export function deriveBudgetId(month: Month, categoryId: string): string {
  return deriveId('budget', month, categoryId);
}
