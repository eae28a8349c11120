import { formatMonth, formatShortMonth } from '@waypurse/domain/calendar/format';
import type { Month } from '@waypurse/domain/calendar/month';
import type { ReactNode } from 'react';

import { Inline } from '../layout/Stack';
import { Chip } from './Chip';

interface MonthChipsProps {
  months: readonly Month[];
  value: Month | undefined;
  onChange(month: Month): void;
}

/** One row of months, at equal widths. */
export function MonthChips({ months, value, onChange }: MonthChipsProps): ReactNode {
  return (
    <Inline gap="sm">
      {months.map((month) => (
        <Chip
          key={month}
          role="radio"
          shape="box"
          label={formatShortMonth(month)}
          accessibleName={formatMonth(month)}
          isSelected={month === value}
          onPress={() => onChange(month)}
        />
      ))}
    </Inline>
  );
}
