import type { CostDue } from '@waypurse/domain/reminders/costs';
import { getDueDay } from '@waypurse/domain/reminders/due';
import type { ReactNode } from 'react';

import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { ReminderRow } from './ReminderRow';

/** One time that a reminder falls due: its pending occurrence, or a later one of its series. */
export function CostDueRow({ cost: { reminder, day } }: { cost: CostDue }): ReactNode {
  const dueDay = getDueDay(useLedger(), reminder, useToday());
  return <ReminderRow reminder={reminder} laterDay={day === dueDay ? undefined : day} />;
}
