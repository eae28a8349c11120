import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import { addMonths } from '@waypurse/domain/calendar/month';
import { describeMonthSpan } from '@waypurse/domain/insights/period';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Option } from '@/components/controls/option';
import { PickerButton } from '@/components/controls/PickerButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FieldRow } from '@/components/forms/FieldRow';
import { Inline, Stack } from '@/components/layout/Stack';
import { DaySheet } from '@/components/overlays/DaySheet';
import { MonthSheet } from '@/components/overlays/MonthSheet';
import { openSheet } from '@/components/overlays/overlayStore';

import type { Period, PeriodLength } from './usePeriod';

const LENGTH_OPTIONS: Option<PeriodLength>[] = [
  { value: 1, label: 'Month' },
  { value: 3, label: '3 mo' },
  { value: 6, label: '6 mo' },
  { value: 12, label: '12 mo' },
  { value: 'custom', label: 'Dates' },
];

export function PeriodSelector({ period }: { period: Period }): ReactNode {
  const { length, setLength } = period;
  return (
    <>
      <SegmentedControl
        label="Period"
        options={LENGTH_OPTIONS}
        value={length}
        onChange={setLength}
      />
      {length === 'custom' ? (
        <RangeButtons period={period} />
      ) : (
        <MonthStepper period={period} monthCount={length} />
      )}
    </>
  );
}

function MonthStepper({ period, monthCount }: { period: Period; monthCount: number }): ReactNode {
  const { lastMonth, setLastMonth } = period;
  return (
    <Inline gap="sm">
      <IconButton
        icon="chevron-left"
        label="Previous period"
        onPress={() => setLastMonth(addMonths(lastMonth, -monthCount))}
      />
      <Stack fill>
        <PickerButton
          label={monthCount === 1 ? 'Month' : 'Months'}
          text={describeMonthSpan({ first: addMonths(lastMonth, 1 - monthCount), last: lastMonth })}
          onPress={() => openSheet(MonthSheet, { value: lastMonth, onSelect: setLastMonth })}
        />
      </Stack>
      <IconButton
        icon="chevron-right"
        label="Next period"
        onPress={() => setLastMonth(addMonths(lastMonth, monthCount))}
      />
    </Inline>
  );
}

/** An end that is moved past the other takes the other with it. */
function RangeButtons({ period }: { period: Period }): ReactNode {
  const { start, end } = period.range;
  const setStart = (day: Day): void =>
    period.setCustomRange({ start: day, end: day > end ? day : end });
  const setEnd = (day: Day): void =>
    period.setCustomRange({ start: day < start ? day : start, end: day });
  return (
    <FieldRow>
      <PickerButton
        label="From"
        icon="calendar-start"
        text={formatDay(start)}
        onPress={() => openSheet(DaySheet, { title: 'From', value: start, onSelect: setStart })}
      />
      <PickerButton
        label="To"
        icon="calendar-end"
        text={formatDay(end)}
        onPress={() => openSheet(DaySheet, { title: 'To', value: end, onSelect: setEnd })}
      />
    </FieldRow>
  );
}
