import { formatDay } from '../../calendar/format';
import { groupBy } from '../../collections/maps';
import { listExpenses } from '../../expenses/queries';
import { findRow, getUser } from '../../ledger/ledger';
import type { Expense } from '../../records/schema';
import { normalizeText } from '../../text/text';
import { mergeSplitParts } from '../merchantHistory';
import { getRangeOfMonths } from '../period';
import type { Recommendation, RuleContext } from './rule';

interface RepeatedPurchase {
  purchase: Expense;
  /** Equal for purchases of one amount at one merchant, on any day. */
  signature: string;
  count: number;
}

function getSignature({ amountMinor, merchant, categoryId, note }: Expense): string {
  return `${amountMinor}:${normalizeText(merchant ?? `${categoryId}:${note ?? ''}`)}`;
}

function listCollisions(
  purchases: readonly Expense[],
  getKey: (purchase: Expense) => string | number,
): Expense[][] {
  return [...groupBy(purchases, getKey).values()].filter((group) => group.length > 1);
}

/** Rows of one statement are separate payments, however alike they are. */
function isFromOneStatement(group: readonly Expense[]): boolean {
  return group.every(({ importId }) => importId !== null && importId === group[0]?.importId);
}

function listRepeatedPurchases(purchases: readonly Expense[]): RepeatedPurchase[] {
  // Grouping by amount and day first leaves few texts to normalize.
  return listCollisions(purchases, ({ amountMinor }) => amountMinor)
    .flatMap((group) => listCollisions(group, ({ date }) => date))
    .flatMap((group) => listCollisions(group, getSignature))
    .filter((group) => !isFromOneStatement(group))
    .flatMap((group) => {
      const [purchase] = group;
      return purchase ? { purchase, signature: getSignature(purchase), count: group.length } : [];
    });
}

/** Equal purchases on one day of this month, unless they are a habit, such as a fare each way. */
export function findDoubleEntries({
  ledger,
  today,
  month,
  monthRange,
  formatAmount,
}: RuleContext): Recommendation[] {
  const habitRange = getRangeOfMonths(month, 2, getUser(ledger).monthStartDay);
  const repeats = listRepeatedPurchases(mergeSplitParts(listExpenses(ledger, habitRange)));
  const repeatsBySignature = groupBy(repeats, ({ signature }) => signature);

  return repeats
    .filter(
      ({ purchase, signature }) =>
        purchase.date >= monthRange.start && repeatsBySignature.get(signature)?.length === 1,
    )
    .map(({ purchase: { id, date, amountMinor, merchant, categoryId }, count }) => {
      const location = merchant
        ? `at ${merchant}`
        : `in ${findRow(ledger, 'categories', categoryId)?.name}`;
      return {
        kind: 'double_entry',
        subject: id,
        title: `Possible double entry ${location}`,
        detail: `${formatAmount(amountMinor)} was logged ${count === 2 ? 'twice' : `${count} times`} on ${formatDay(date, today)}.`,
        impactMinor: amountMinor * (count - 1),
        action: {
          type: 'open_expenses',
          filter: { start: date, end: date, ...(merchant ? { merchant } : { categoryId }) },
        },
      };
    });
}
