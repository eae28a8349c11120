import type { Category } from '@waypurse/domain/records/schema';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { TextField } from '@/components/fields/TextField';
import { CollapsibleFields } from '@/components/forms/CollapsibleFields';
import { useFormContext } from '@/components/forms/FormContext';
import { joinFacts } from '@/components/joinFacts';
import { Inline } from '@/components/layout/Stack';
import { useAttachments } from '@/data/files';
import { useRow } from '@/data/ledger';
import { AttachmentsField } from '@/screens/documents/AttachmentsField';
import { EventField } from '@/screens/events/EventField';
import { VEHICLE_FIELD_NAMES } from '@/screens/vehicles/VehicleFields';

import { PaidCurrencyChip } from './PaidCurrency';
import { SplitChip } from './SplitFields';
import type { PurchaseValues } from './usePurchaseEditor';

interface MoreDetailsProps {
  id: string;
  categories: readonly Category[];
  /** Null when the editor shows them outside the fold. */
  vehicleFields: ReactNode;
  onToggle(isExpanded: boolean): void;
}

/** The fields that a usual expense does not need. */
export function MoreDetails({
  id,
  categories,
  vehicleFields,
  onToggle,
}: MoreDetailsProps): ReactNode {
  const { values, setValues } = useFormContext<PurchaseValues>();
  const event = useRow('events', values.eventId);
  const vehicle = useRow('vehicles', vehicleFields ? values.vehicleId : null);
  const receiptCount = useAttachments({ expenseId: id }).length;
  const isRefund = values.kind === 'refund';
  const summary = joinFacts(
    isRefund && 'Refund',
    event?.name,
    vehicle?.name,
    receiptCount > 0 && formatCount(receiptCount, 'receipt'),
    values.note,
  );

  return (
    <CollapsibleFields
      label="More details"
      summary={summary || 'Note, split, receipt…'}
      fieldNames={['note', 'eventId', ...(vehicleFields ? VEHICLE_FIELD_NAMES : [])]}
      onToggle={onToggle}
    >
      <Inline gap="sm" wrap>
        <SplitChip categories={categories} />
        <Chip
          role="checkbox"
          icon="cash-refund"
          label="Refund"
          accessibleName="This is a refund"
          isSelected={isRefund}
          onPress={() => setValues({ kind: isRefund ? 'expense' : 'refund' })}
        />
        <PaidCurrencyChip />
      </Inline>
      <TextField name="note" label="Note" multiline />
      <EventField />
      {vehicleFields}
      <AttachmentsField parent={{ expenseId: id }} />
    </CollapsibleFields>
  );
}
