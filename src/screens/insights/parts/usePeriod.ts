import type { DayRange } from '@waypurse/domain/calendar/day';
import type { Month } from '@waypurse/domain/calendar/month';
import { getRangeOfMonths } from '@waypurse/domain/insights/period';
import { useState } from 'react';

import { useCurrentMonth } from '@/data/clock';
import { useUser } from '@/data/ledger';

/** A number of whole months, or a range of the user's own dates. */
export type PeriodLength = number | 'custom';

export interface Period {
  range: DayRange;
  length: PeriodLength;
  lastMonth: Month;
  setLength(length: PeriodLength): void;
  setLastMonth(month: Month): void;
  setCustomRange(range: DayRange): void;
}

/** The period that Insights shows. It follows the current month until the user picks another. */
export function usePeriod(): Period {
  const { monthStartDay } = useUser();
  const currentMonth = useCurrentMonth();
  const [monthCount, setMonthCount] = useState(1);
  const [selectedMonth, setLastMonth] = useState<Month | null>(null);
  const [customRange, setCustomRange] = useState<DayRange | null>(null);
  const lastMonth = selectedMonth ?? currentMonth;
  const range = customRange ?? getRangeOfMonths(lastMonth, monthCount, monthStartDay);

  function setLength(length: PeriodLength): void {
    setCustomRange(length === 'custom' ? range : null);
    if (length !== 'custom') setMonthCount(length);
  }

  const length = customRange ? 'custom' : monthCount;
  return { range, length, lastMonth, setLength, setLastMonth, setCustomRange };
}
