import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { getNativeUnit, type MoneyUnit } from '../money/amount';
import { getCurrency } from '../money/currency';
import { deriveRate, type ForeignAmount } from '../money/exchange';
import { formatMoney } from '../money/format';
import type { Expense } from '../records/schema';
import { compareNewestFirst } from './queries';

type ForeignFields = Pick<Expense, 'foreignAmountMinor' | 'foreignCurrency'>;

export interface TripCurrency {
  foreignCurrency: string;
  exchangeRate: string | null;
}

export const NOT_FOREIGN = { foreignAmountMinor: null, foreignCurrency: null, exchangeRate: null };

/**
 * What was paid abroad, or null for an expense in `homeCurrency`. Changing the account's currency
 * converts nothing, so an original amount in the new currency is kept but not used.
 */
export function getForeignAmount(
  { foreignAmountMinor, foreignCurrency }: ForeignFields,
  homeCurrency: string,
): ForeignAmount | null {
  if (foreignAmountMinor === null || foreignCurrency === null) return null;
  return foreignCurrency === homeCurrency ? null : { foreignAmountMinor, foreignCurrency };
}

/** `€200.00`, or `$200.00 CAD` where the symbol is also that of `homeCurrency`. */
export function formatForeignAmount(foreign: ForeignAmount, homeCurrency: string): string {
  const { foreignAmountMinor, foreignCurrency } = foreign;
  const text = formatMoney(foreignAmountMinor, getNativeUnit(foreignCurrency));
  const isAmbiguous = getCurrency(foreignCurrency).symbol === getCurrency(homeCurrency).symbol;
  return isAmbiguous ? `${text} ${foreignCurrency}` : text;
}

/** The rate that was typed, or the one that the two amounts imply. Null if it is not foreign. */
export function getExchangeRate(expense: Expense, homeUnit: MoneyUnit): string | null {
  const foreign = getForeignAmount(expense, homeUnit.currency);
  return foreign && (expense.exchangeRate ?? deriveRate(foreign, expense.amountMinor, homeUnit));
}

/** The currency and rate of the event's latest foreign expense, or null if it has none. */
export function findTripCurrency(ledger: Ledger, eventId?: string | null): TripCurrency | null {
  if (!eventId) return null;
  const user = getUser(ledger);
  const latest = findRows(ledger, 'expenses', 'eventId', eventId)
    .sort(compareNewestFirst)
    .find((expense) => getForeignAmount(expense, user.currency));
  return latest?.foreignCurrency
    ? { foreignCurrency: latest.foreignCurrency, exchangeRate: getExchangeRate(latest, user) }
    : null;
}
