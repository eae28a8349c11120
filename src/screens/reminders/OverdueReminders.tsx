import type { Reminder } from '@waypurse/domain/records/schema';
import { getReminderAlerts } from '@waypurse/domain/reminders/briefing';
import type { ReactNode } from 'react';

import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { BriefingSection } from './list/BriefingSection';
import { ReminderRow } from './ReminderRow';

function renderRow(reminder: Reminder): ReactNode {
  return <ReminderRow key={reminder.id} reminder={reminder} />;
}

/** Home's overdue reminders, then those that need attention today and are not in `CostsDueSoon`. */
export function OverdueReminders(): ReactNode {
  const { overdue, approaching } = getReminderAlerts(useLedger(), useToday());
  return (
    <>
      <BriefingSection title="Overdue reminders" items={overdue} renderItem={renderRow} />
      <BriefingSection title="Don’t forget" items={approaching} renderItem={renderRow} />
    </>
  );
}
