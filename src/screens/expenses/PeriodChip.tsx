import type { PeriodFilter } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { MonthSheet } from '@/components/overlays/MonthSheet';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';

import { formatPeriod } from './formatPeriod';
import { NO_PERIOD } from './list/filterParams';

interface PeriodChipProps {
  filter: PeriodFilter;
  onChange(period: PeriodFilter): void;
}

export function PeriodChip({ filter, onChange }: PeriodChipProps): ReactNode {
  const period = formatPeriod(filter, useToday());

  function openMonthSheet(): void {
    openSheet(MonthSheet, {
      value: filter.month,
      onSelect: (month) => onChange({ ...NO_PERIOD, month }),
      alternative: { label: 'All time', onPress: () => onChange(NO_PERIOD) },
    });
  }

  return (
    <Chip
      label={period}
      accessibleName={`Month: ${period}`}
      isSelected={(filter.month ?? filter.start ?? filter.end) !== undefined}
      hasMenu
      onPress={openMonthSheet}
    />
  );
}
