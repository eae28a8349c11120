import type { CostType } from '@waypurse/domain/vehicles/costs';

import { type Appearance, listAppearanceOptions } from '@/components/appearance';

export const COST_APPEARANCES: Record<CostType, Appearance> = {
  fuel: { label: 'Fuel', icon: 'gas-station', hue: 'orange' },
  parking: { label: 'Parking', icon: 'parking', hue: 'blue' },
  service: { label: 'Service', icon: 'car-wrench', hue: 'teal' },
  repair: { label: 'Repair', icon: 'hammer-wrench', hue: 'magenta' },
  insurance: { label: 'Insurance', icon: 'shield-car', hue: 'purple' },
  mot: { label: 'MOT', icon: 'clipboard-check', hue: 'green' },
  maintenance: { label: 'Maintenance', icon: 'oil', hue: 'gold' },
  other: { label: 'Other', icon: 'dots-horizontal', hue: 'slate' },
};

export const COST_TYPE_OPTIONS = listAppearanceOptions(COST_APPEARANCES);
