/** A purchase as its editor holds it: whole, and in the currency in which it was paid. */
import { getNativeUnit, type MoneyUnit, sumAmounts } from '../money/amount';
import { convertAtRate } from '../money/exchange';
import type { ParsedAmount } from '../money/parse';
import { NOT_POSITIVE_MESSAGE } from '../records/fields';
import type { Expense } from '../records/schema';
import { RecordError } from '../records/validation';
import { NOT_FOREIGN } from './foreign';

export interface PartDraft {
  categoryId: string;
  /** In the currency paid. Null takes what the other parts leave. */
  amountMinor: number | null;
}

export interface PurchaseDraft extends Pick<Expense, 'foreignCurrency' | 'exchangeRate'> {
  /** In the currency paid. */
  amountMinor: number | null;
  /** What a foreign purchase cost in the account's currency. Null while the rate decides it. */
  homeAmountMinor: number | null;
  /** Empty unless the purchase is split. */
  parts: PartDraft[];
}

type RowAmounts = Pick<Expense, keyof typeof NOT_FOREIGN> & { amountMinor: number | null };

export function isPaidAbroad(
  { foreignCurrency }: Pick<Expense, 'foreignCurrency'>,
  homeUnit: MoneyUnit,
): boolean {
  return foreignCurrency !== null && foreignCurrency !== homeUnit.currency;
}

export function getPaidUnit(
  { foreignCurrency }: Pick<Expense, 'foreignCurrency'>,
  homeUnit: MoneyUnit,
): MoneyUnit {
  const currency = foreignCurrency ?? homeUnit.currency;
  return currency === homeUnit.currency ? homeUnit : getNativeUnit(currency);
}

/** The draft of the single expense `row`, or of the sum of `parts` if there are several. */
export function createPurchaseDraft(
  row: RowAmounts,
  parts: readonly Expense[],
  homeUnit: MoneyUnit,
): PurchaseDraft {
  const isForeign = isPaidAbroad(row, homeUnit);
  const getPaidAmount = (amounts: RowAmounts): number | null =>
    isForeign ? amounts.foreignAmountMinor : amounts.amountMinor;
  const isSplit = parts.length > 1;
  const homeAmountMinor = isSplit ? sumAmounts(parts, (part) => part.amountMinor) : row.amountMinor;
  return {
    foreignCurrency: row.foreignCurrency,
    exchangeRate: row.exchangeRate,
    amountMinor: isSplit
      ? sumAmounts(parts, (part) => getPaidAmount(part) ?? 0)
      : getPaidAmount(row),
    homeAmountMinor: isForeign ? homeAmountMinor : null,
    parts: isSplit
      ? parts.map((part) => ({ categoryId: part.categoryId, amountMinor: getPaidAmount(part) }))
      : [],
  };
}

function hasSamePrice(draft: PurchaseDraft, initial: PurchaseDraft): boolean {
  return (
    draft.amountMinor === initial.amountMinor &&
    draft.foreignCurrency === initial.foreignCurrency &&
    draft.exchangeRate === initial.exchangeRate
  );
}

/**
 * What a foreign purchase cost in the account's currency. A saved amount stays fixed until the
 * price, currency or rate is edited.
 */
export function getHomeAmount(
  draft: PurchaseDraft,
  initial: PurchaseDraft,
  homeUnit: MoneyUnit,
): ParsedAmount {
  const { amountMinor, foreignCurrency, exchangeRate, homeAmountMinor } = draft;
  if (homeAmountMinor !== null && (exchangeRate === null || hasSamePrice(draft, initial))) {
    return { amountMinor: homeAmountMinor };
  }
  if (exchangeRate === null || foreignCurrency === null || amountMinor === null) {
    return { error: `Enter the rate, or the cost in ${homeUnit.currency}` };
  }
  return convertAtRate(
    { foreignAmountMinor: amountMinor, foreignCurrency },
    exchangeRate,
    homeUnit,
  );
}

/**
 * The amounts to store for the whole purchase. A field that is left out keeps its value.
 * @throws RecordError that names the draft's field.
 */
export function resolveRowAmounts(
  draft: PurchaseDraft,
  initial: PurchaseDraft,
  homeUnit: MoneyUnit,
): Partial<RowAmounts> {
  if (!isPaidAbroad(draft, homeUnit)) return hasSamePrice(draft, initial) ? {} : NOT_FOREIGN;
  if (!draft.amountMinor)
    throw new RecordError('invalid_field', { amountMinor: NOT_POSITIVE_MESSAGE });

  const { amountMinor, error } = getHomeAmount(draft, initial, homeUnit);
  if (error !== undefined) throw new RecordError('invalid_field', { exchangeRate: error });
  if (amountMinor === 0)
    throw new RecordError('invalid_field', { homeAmountMinor: NOT_POSITIVE_MESSAGE });
  return { amountMinor, foreignAmountMinor: draft.amountMinor };
}
