import type { CostFilter, CostGroup, CostPeriod } from '@waypurse/domain/vehicles/costs';

import type { Option } from '@/components/controls/option';

import { COST_TYPE_OPTIONS } from '../costTypes';

export const PERIOD_OPTIONS: Option<CostPeriod>[] = [
  { value: 'month', label: 'This month' },
  { value: 'year', label: 'This year' },
  { value: 'lifetime', label: 'All time' },
];

export const GROUP_OPTIONS: Option<CostGroup | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'service_history', label: 'Service history' },
  ...COST_TYPE_OPTIONS,
];

/** Drops the values of a deep link that are not among the options. */
export function readCostFilter({ period, group }: Partial<CostFilter>): CostFilter {
  return {
    period: PERIOD_OPTIONS.find(({ value }) => value === period)?.value ?? 'lifetime',
    group: GROUP_OPTIONS.find(({ value }) => value === group)?.value,
  };
}
