import { findRow, getUser, type Ledger } from '../ledger/ledger';
import { allocateAmount } from '../money/allocation';
import { type MoneyUnit, sumAmounts } from '../money/amount';
import { formatMoney } from '../money/format';
import { NOT_POSITIVE_MESSAGE } from '../records/fields';
import { fillDefaults } from '../records/rows';
import type { Expense } from '../records/schema';
import { RecordError } from '../records/validation';
import { type Change, createRow, deleteRow, type RowValues, updateRow } from '../writes/changes';
import { NOT_FOREIGN } from './foreign';
import { getPaidUnit, isPaidAbroad, type PartDraft } from './purchaseDraft';
import { derivePartId, listPurchaseParts, listSecondaryPartIds } from './purchases';

/** The form field beside which parts that do not add up are reported. */
export const SPLIT_TOTAL_FIELD = 'splitTotal';

/** The amounts of a whole purchase, as one unsplit row would hold them. */
type PurchaseTotal = Pick<Expense, 'amountMinor' | keyof typeof NOT_FOREIGN>;

// Snacks bought with fuel are not a cost of the vehicle.
const NO_VEHICLE = {
  vehicleId: null,
  vehicleCostType: null,
  fuelQuantityMilli: null,
  fuelUnit: null,
  fuelFill: null,
};

/** What the filled-in parts leave of `totalMinor`. Negative if they exceed it. */
function getUnassignedAmount(totalMinor: number, parts: readonly PartDraft[]): number {
  return totalMinor - sumAmounts(parts, (part) => part.amountMinor ?? 0);
}

/** The amount of the only blank part. Null unless exactly one is blank and something is left. */
export function getBlankPartAmount(totalMinor: number, parts: readonly PartDraft[]): number | null {
  const blankCount = parts.filter((part) => part.amountMinor === null).length;
  const unassignedMinor = getUnassignedAmount(totalMinor, parts);
  return blankCount === 1 && unassignedMinor > 0 ? unassignedMinor : null;
}

/** Says how far the parts are from `totalMinor`. Null if they add up. */
export function describeImbalance(
  totalMinor: number,
  parts: readonly PartDraft[],
  unit: MoneyUnit,
): string | null {
  const unassignedMinor = getUnassignedAmount(totalMinor, parts);
  if (unassignedMinor === 0 || getBlankPartAmount(totalMinor, parts) !== null) return null;
  const difference = formatMoney(Math.abs(unassignedMinor), unit);
  const comparison = unassignedMinor > 0 ? 'short of' : 'more than';
  return `The parts are ${difference} ${comparison} ${formatMoney(totalMinor, unit)}`;
}

function assertEachPositive(amounts: readonly number[], message: string): void {
  const index = amounts.findIndex((amountMinor) => amountMinor <= 0);
  if (index >= 0) {
    throw new RecordError('invalid_field', { [`parts.${index}.amountMinor`]: message });
  }
}

/** The category and amounts of each part. The home amounts add up to the total's exactly. */
function divideTotal(
  total: PurchaseTotal,
  parts: readonly PartDraft[],
  homeUnit: MoneyUnit,
): RowValues<'expenses'>[] {
  const isForeign = isPaidAbroad(total, homeUnit);
  const paidMinor = (isForeign ? total.foreignAmountMinor : total.amountMinor) ?? 0;
  const imbalance = describeImbalance(paidMinor, parts, getPaidUnit(total, homeUnit));
  if (imbalance) throw new RecordError('invalid_field', { [SPLIT_TOTAL_FIELD]: imbalance });

  const blankPartMinor = getBlankPartAmount(paidMinor, parts);
  const paidAmounts = parts.map((part) => part.amountMinor ?? blankPartMinor ?? 0);
  assertEachPositive(paidAmounts, NOT_POSITIVE_MESSAGE);
  const homeAmounts = isForeign
    ? allocateAmount(total.amountMinor, paidAmounts, homeUnit)
    : paidAmounts;
  assertEachPositive(homeAmounts, `That comes to 0 ${homeUnit.currency}`);

  return parts.map(({ categoryId }, index) => ({
    ...(isForeign ? { ...total, foreignAmountMinor: paidAmounts[index] } : NOT_FOREIGN),
    categoryId,
    amountMinor: homeAmounts[index],
  }));
}

/**
 * Extends `save`, the change to a purchase's main row, so that the purchase is stored as `parts`,
 * or as one row if `parts` is empty.
 * @throws RecordError if the parts do not add up to `purchase`.
 */
export function buildSplitChanges(
  ledger: Ledger,
  save: Change,
  purchase: PurchaseTotal,
  parts: readonly PartDraft[],
): Change[] {
  const storedIds = listPurchaseParts(ledger, save.id).map(({ id }) => id);
  if (parts.length === 0 && storedIds.length <= 1) return [save];

  const { amountMinor, foreignAmountMinor, foreignCurrency, exchangeRate } = purchase;
  const total = { amountMinor, foreignAmountMinor, foreignCurrency, exchangeRate };
  const splitId = parts.length > 0 ? save.id : null;
  const [mainValues, ...otherValues] = splitId
    ? divideTotal(total, parts, getUser(ledger))
    : [total];
  const main = fillDefaults('expenses', {
    ...findRow(ledger, 'expenses', save.id),
    ...save.values,
  });

  const writes = [
    { ...save, values: { ...save.values, ...mainValues, splitId } },
    ...otherValues.flatMap((values, index) => {
      const id = derivePartId(save.id, index + 1);
      // The update wins if another phone has created this part, which makes the create a no-op.
      return [
        createRow('expenses', id, { ...main, ...NO_VEHICLE, ...values, splitId }),
        updateRow('expenses', id, {}),
      ];
    }),
  ];
  // Unused ids are deleted too, because another phone may have split it into more parts.
  const staleIds = [...new Set([...storedIds, ...listSecondaryPartIds(save.id)])].filter(
    (id) => !writes.some((write) => write.id === id),
  );
  return [...writes, ...staleIds.map((id) => deleteRow('expenses', id))];
}
