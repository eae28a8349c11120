import { listRepeatingIncomes } from '@waypurse/domain/reminders/due';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLedger } from '@/data/ledger';
import { ReminderRow } from '@/screens/reminders/ReminderRow';

export function RepeatingIncomes(): ReactNode {
  const reminders = listRepeatingIncomes(useLedger());
  if (reminders.length === 0) return null;
  return (
    <Section title="Regular income" variant="label">
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </RowGroup>
    </Section>
  );
}
