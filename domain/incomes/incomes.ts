import { type DayRange, isInRange } from '../calendar/day';
import { groupBy, memoizeByIdentity } from '../collections/maps';
import { compareNewestFirst } from '../expenses/queries';
import { type Ledger, listRows } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Income } from '../records/schema';
import { normalizeText } from '../text/text';

const RECENT_INCOME_COUNT = 50;
const SUGGESTION_COUNT = 6;

const sortIncomes = memoizeByIdentity((incomes: readonly Income[]): readonly Income[] =>
  [...incomes].sort(compareNewestFirst),
);

/** The incomes in `range`, newest first. */
export function listIncomes(ledger: Ledger, range: DayRange): Income[] {
  return sortIncomes(listRows(ledger, 'incomes')).filter(({ date }) => isInRange(date, range));
}

/** The incomes whose source or note contains every word of `query`, in their given order. */
export function searchIncomes(incomes: readonly Income[], query: string): Income[] {
  const words = normalizeText(query).split(' ');
  return incomes.filter(({ source, note }) => {
    const text = normalizeText(`${source ?? ''} ${note ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}

export function sumIncomes(incomes: Iterable<Income>): number {
  return sumAmounts(incomes, (income) => income.amountMinor);
}

export function getIncomeTotal(ledger: Ledger, range: DayRange): number {
  return sumIncomes(listIncomes(ledger, range));
}

/** The distinct sources of the latest incomes, each in its latest spelling. */
export function listRecentSources(ledger: Ledger): string[] {
  const sources = sortIncomes(listRows(ledger, 'incomes'))
    .slice(0, RECENT_INCOME_COUNT)
    .flatMap((income) => income.source ?? []);
  return [...groupBy(sources, normalizeText).values()]
    .flatMap((spellings) => spellings.slice(0, 1))
    .slice(0, SUGGESTION_COUNT);
}
