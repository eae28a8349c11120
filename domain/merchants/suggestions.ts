import { addDays, ALL_TIME, type Day } from '../calendar/day';
import { addToTotal, memoizeByIdentity } from '../collections/maps';
import { listExpensesByMonth } from '../expenses/queries';
import type { Ledger } from '../ledger/ledger';
import { normalizeText } from '../text/text';
import { findMerchant, groupByMerchant, listMerchants, type Merchant } from './merchants';

const SUGGESTION_COUNT = 8;
const USUAL_DAY_COUNT = 90;

/** The most frequent merchants of the last 90 days. */
export function listUsualMerchants(ledger: Ledger, today: Day): Merchant[] {
  const range = { start: addDays(today, -USUAL_DAY_COUNT), end: today };
  return listMerchants(ledger, range).slice(0, SUGGESTION_COUNT);
}

/** The keys of `listMerchants` for all time, in its order, without reading each expense. */
const listMerchantKeys = memoizeByIdentity((ledger: Ledger): string[] => {
  const countsByKey = new Map<string, number>();
  for (const monthExpenses of listExpensesByMonth(ledger, ALL_TIME)) {
    groupByMerchant(monthExpenses).forEach(({ length }, key) =>
      addToTotal(countsByKey, key, length),
    );
  }
  return [...countsByKey].sort((left, right) => right[1] - left[1]).map(([key]) => key);
});

/** The merchants whose name contains `text`: an exact match first, then those that start with it. */
export function suggestMerchants(ledger: Ledger, text: string): Merchant[] {
  const query = normalizeText(text);
  if (query === '') return [];
  const getRank = (key: string): number => Number(key === query) + Number(key.startsWith(query));
  return listMerchantKeys(ledger)
    .filter((key) => key.includes(query))
    .sort((left, right) => getRank(right) - getRank(left))
    .slice(0, SUGGESTION_COUNT)
    .flatMap((key) => findMerchant(ledger, key) ?? []);
}
