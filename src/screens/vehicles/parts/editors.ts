import { findRow, type Ledger } from '@waypurse/domain/ledger/ledger';
import { DEFAULT_CATEGORIES, OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';
import type { CostType } from '@waypurse/domain/vehicles/costs';

import { openSheet } from '@/components/overlays/overlayStore';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

import { ReadingEditor } from '../ReadingEditor';

export function addCost(
  ledger: Ledger,
  vehicleId: string,
  vehicleCostType: CostType = 'fuel',
): void {
  const category = findRow(ledger, 'categories', DEFAULT_CATEGORIES.vehicle.id);
  openSheet(ExpenseEditor, {
    initial: { vehicleId, vehicleCostType, categoryId: category?.id ?? OTHER_CATEGORY_ID },
  });
}

export function addReading(vehicleId: string): void {
  openSheet(ReadingEditor, { initial: { vehicleId } });
}
