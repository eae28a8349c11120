import { formatDay } from '@waypurse/domain/calendar/format';
import { getMonthRange } from '@waypurse/domain/calendar/month';
import { getDueDay, listRepeatingIncomes } from '@waypurse/domain/reminders/due';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

/** Explains why a regular income that is due later this month is not yet left to spend. */
export function PaydayNotice(): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { end } = getMonthRange(useCurrentMonth(), useUser().monthStartDay);
  const [next] = listRepeatingIncomes(ledger);
  const payday = next && getDueDay(ledger, next, today);
  if (!payday || payday > end) return null;
  return (
    <Banner
      icon="calendar-clock"
      title={`${next.title} is due on ${formatDay(payday, today)}`}
      message="It counts as left to spend once it arrives. To budget from payday to payday, change the day your month starts in Settings."
    />
  );
}
