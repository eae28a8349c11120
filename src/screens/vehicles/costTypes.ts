import type { CategoryColor } from '@waypurse/domain/records/tables/categories';
import { VEHICLE_COST_TYPES } from '@waypurse/domain/records/tables/expenses';
import type { CostType } from '@waypurse/domain/vehicles/costs';

import type { Option } from '@/components/controls/option';
import type { IconName } from '@/components/Icon';

export const COST_TYPES: Record<CostType, { label: string; icon: IconName; hue: CategoryColor }> = {
  fuel: { label: 'Fuel', icon: 'gas-station', hue: 'orange' },
  parking: { label: 'Parking', icon: 'parking', hue: 'blue' },
  service: { label: 'Service', icon: 'car-wrench', hue: 'teal' },
  repair: { label: 'Repair', icon: 'hammer-wrench', hue: 'magenta' },
  insurance: { label: 'Insurance', icon: 'shield-car', hue: 'purple' },
  mot: { label: 'MOT', icon: 'clipboard-check', hue: 'green' },
  maintenance: { label: 'Maintenance', icon: 'oil', hue: 'gold' },
  other: { label: 'Other', icon: 'dots-horizontal', hue: 'slate' },
};

export const COST_TYPE_OPTIONS: Option<CostType>[] = VEHICLE_COST_TYPES.map((value) => ({
  value,
  ...COST_TYPES[value],
}));
