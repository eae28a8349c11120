import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { listRepeatingIncomes } from '@waypurse/domain/reminders/due';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { ReminderRow } from '@/screens/reminders/ReminderRow';

import { PaydayNotice } from './PaydayNotice';

export function RepeatingIncomes(): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const reminders = listRepeatingIncomes(ledger);
  if (reminders.length === 0) return null;
  return (
    <Section title="Regular income" variant="label">
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </RowGroup>
      {getLeftToSpend(ledger, today).incomeMinor === 0 && <PaydayNotice />}
    </Section>
  );
}
