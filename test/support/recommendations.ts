import { createRuleContext, listRecommendations } from '@waypurse/domain/insights/recommendations';

import { buildLedger } from './ledger';

export const TODAY = '2026-06-10';

/** The recommendations of one kind for a ledger built from `values`. */
export function findRecommendations(kind, values) {
  return listRecommendations(createRuleContext(buildLedger(values), TODAY)).filter(
    (found) => found.kind === kind,
  );
}

/** One expense on the 5th of each month, ending with that of `TODAY`. A null amount skips a month. */
export function buildMonthlyExpenses(amounts, values = {}) {
  return amounts
    .map((amountMinor, index) => ({
      date: `2026-0${7 - amounts.length + index}-05`,
      amountMinor,
      ...values,
    }))
    .filter(({ amountMinor }) => amountMinor !== null);
}
