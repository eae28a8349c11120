import { addDays, ALL_TIME, type Day } from '../calendar/day';
import { memoizeByIdentity } from '../collections/maps';
import type { Ledger } from '../ledger/ledger';
import { normalizeText } from '../text/text';
import { listMerchants, type Merchant } from './merchants';

const SUGGESTION_COUNT = 8;
const USUAL_DAY_COUNT = 90;

/** The most frequent merchants of the last 90 days. */
export function listUsualMerchants(ledger: Ledger, today: Day): Merchant[] {
  const range = { start: addDays(today, -USUAL_DAY_COUNT), end: today };
  return listMerchants(ledger, range).slice(0, SUGGESTION_COUNT);
}

const listAllMerchants = memoizeByIdentity((ledger: Ledger) => listMerchants(ledger, ALL_TIME));

/** The merchants whose name contains `text`: an exact match first, then those that start with it. */
export function suggestMerchants(ledger: Ledger, text: string): Merchant[] {
  const query = normalizeText(text);
  if (query === '') return [];
  const getRank = ({ key }: Merchant): number =>
    Number(key === query) + Number(key.startsWith(query));
  return listAllMerchants(ledger)
    .filter((merchant) => merchant.key.includes(query))
    .sort((left, right) => getRank(right) - getRank(left))
    .slice(0, SUGGESTION_COUNT);
}
