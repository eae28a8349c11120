import { formatDay } from '../calendar/format';
import { findRow, type Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { type Change, deleteRow, updateRow } from '../writes/changes';
import { isFullTank, listFills } from './fills';

function isDuplicateFill(cost: Expense, other: Expense): boolean {
  return other.id !== cost.id && other.date === cost.date && other.amountMinor === cost.amountMinor;
}

/** The full tank whose economy would be overstated if the cost `costId` were not counted. */
function findDependentFill(ledger: Ledger, costId: string): Expense | undefined {
  const cost = findRow(ledger, 'expenses', costId);
  if (!cost?.vehicleId) return undefined;
  const fills = listFills(ledger, cost.vehicleId);
  const index = fills.findIndex((fill) => fill.cost.id === costId);
  const hasEarlierFill = index > 0;
  if (!hasEarlierFill || fills.some((fill) => isDuplicateFill(cost, fill.cost))) return undefined;
  const nextFullTank = fills.slice(index + 1).find(isFullTank)?.cost;
  return nextFullTank?.fuelFill === 'full' ? nextFullTank : undefined;
}

/**
 * The changes that accompany the delete of an expense: its reading is deleted, and the next full
 * tank is marked as following a missed fill. There are none for an expense without a vehicle.
 */
export function buildCostDeletionChanges(ledger: Ledger, costId: string): Change[] {
  const changes: Change[] = [];
  if (findRow(ledger, 'mileage-logs', costId)) changes.push(deleteRow('mileage-logs', costId));
  const dependentFill = findDependentFill(ledger, costId);
  if (dependentFill) {
    changes.push(updateRow('expenses', dependentFill.id, { fuelFill: 'full_after_missed' }));
  }
  return changes;
}

/** What `buildCostDeletionChanges` does, for the confirmation. Null if it does nothing. */
export function describeCostDeletion(ledger: Ledger, costId: string): string | null {
  const dependentFill = findDependentFill(ledger, costId);
  const sentences = [
    findRow(ledger, 'mileage-logs', costId) && 'Its odometer reading will be deleted too.',
    dependentFill &&
      `The fill on ${formatDay(dependentFill.date)} will be marked as following a missed one, so it gives no economy figure.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
