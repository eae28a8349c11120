import {
  buildPurchaseDeletion,
  describePurchaseDeletion,
} from '@waypurse/domain/expenses/deletion';
import { findTripCurrency } from '@waypurse/domain/expenses/foreign';
import {
  createPurchaseDraft,
  type PurchaseDraft,
  resolveRowAmounts,
} from '@waypurse/domain/expenses/purchaseDraft';
import { listPurchaseParts } from '@waypurse/domain/expenses/purchases';
import { buildSplitChanges } from '@waypurse/domain/expenses/split';
import { findRow } from '@waypurse/domain/ledger/ledger';
import { formatMoney } from '@waypurse/domain/money/format';
import type { Expense } from '@waypurse/domain/records/schema';
import {
  buildReadingChanges,
  getVehicleExtraValues,
  normalizeVehicleValues,
  type VehicleExtraValues,
} from '@waypurse/domain/vehicles/costForm';
import { useState } from 'react';

import { createRowDraft, type RowDraft } from '@/components/forms/rowDraft';
import {
  type EditorProps,
  type RecordEditor,
  useRecordEditor,
} from '@/components/forms/useRecordEditor';
import { joinFacts } from '@/components/joinFacts';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

export interface PurchaseEditorProps extends EditorProps<'expenses'> {
  /** The parts whose categories and amounts the form starts with, instead of the stored ones. */
  initialParts?: readonly Expense[];
  /** The odometer reading that the form starts with, instead of the stored one. */
  initialReading?: number | null;
}

export type PurchaseValues = RowDraft<'expenses'> & PurchaseDraft & VehicleExtraValues;

/** A form for one whole purchase. `initial.id` may be that of any part of a split. */
export function usePurchaseEditor(
  { initial, initialParts, initialReading, onSaved }: PurchaseEditorProps,
  defaultCategoryId: string | undefined,
): RecordEditor<PurchaseValues> {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const [storedParts] = useState(() => listPurchaseParts(ledger, initial?.id));
  const [initialDraft] = useState(() => {
    const isBlank = storedParts.length === 0 && initial?.amountMinor === undefined;
    const tripCurrency = isBlank ? findTripCurrency(ledger, initial?.eventId) : null;
    const row = createRowDraft('expenses', [storedParts[0], initial, { ...tripCurrency }]);
    return createPurchaseDraft(row, initialParts ?? storedParts, user);
  });

  /** The purchase as one unsplit row. */
  function getWholeRow(values: PurchaseValues): RowDraft<'expenses'> {
    return {
      ...values,
      ...normalizeVehicleValues(values),
      ...resolveRowAmounts(values, initialDraft, user),
      splitId: null,
    };
  }

  const mainRow = storedParts.length > 1 && !initialParts ? storedParts[0] : initial;
  return useRecordEditor(
    'expenses',
    { initial: mainRow, onSaved },
    {
      noun: storedParts[0]?.kind ?? initial?.kind ?? 'expense',
      getName: ({ merchant, categoryId, amountMinor, splitId }) =>
        joinFacts(
          merchant ?? findRow(ledger, 'categories', categoryId)?.name,
          amountMinor !== null && splitId === null && formatMoney(amountMinor, user),
        ),
      defaults: { date: today, categoryId: defaultCategoryId },
      getExtraValues: (row) => ({
        ...initialDraft,
        ...getVehicleExtraValues(ledger, row),
        ...(initialReading !== undefined && { reading: initialReading }),
      }),
      toRow: getWholeRow,
      buildChanges: (save, values, current) => [
        // The commit validates each row, so a blank required field is reported there.
        ...buildSplitChanges(current, save, getWholeRow(values) as Expense, values.parts),
        ...buildReadingChanges(current, save.id, values),
      ],
      describeDeletion: describePurchaseDeletion,
      buildDeletion: buildPurchaseDeletion,
    },
  );
}
