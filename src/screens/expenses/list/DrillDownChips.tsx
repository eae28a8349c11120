import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { useRow } from '@/data/ledger';
import { COST_APPEARANCES } from '@/screens/vehicles/costTypes';

interface DrillDownChipsProps {
  filter: ExpenseFilter;
  onChange(change: ExpenseFilter): void;
}

/** The criteria that only another screen sets. A tap removes one. */
export function DrillDownChips({ filter, onChange }: DrillDownChipsProps): ReactNode {
  const vehicle = useRow('vehicles', filter.vehicleId);
  const labels = {
    merchant: filter.merchant,
    vehicleId: filter.vehicleId && (vehicle?.name ?? 'Deleted vehicle'),
    vehicleCostType: filter.vehicleCostType && COST_APPEARANCES[filter.vehicleCostType].label,
  };
  return Object.entries(labels).map(([criterion, label]) =>
    label ? (
      <Chip
        key={criterion}
        icon="close"
        label={label}
        accessibleName={`Remove filter: ${label}`}
        isSelected
        onPress={() => onChange({ [criterion]: undefined })}
      />
    ) : null,
  );
}
