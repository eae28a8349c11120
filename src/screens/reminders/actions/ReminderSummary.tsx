import type { Reminder } from '@waypurse/domain/records/schema';
import {
  describeDue,
  describeEnd,
  describeInstant,
  describeOutcome,
  describeRepeat,
} from '@waypurse/domain/reminders/describe';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { CardRow } from '@/components/rows/CardRow';
import { useToday } from '@/data/clock';
import { useLedger, useRow } from '@/data/ledger';

import { ReminderAmount } from '../list/ReminderAmount';
import { getAppearance } from '../reminderTypes';

export function ReminderSummary({ reminder }: { reminder: Reminder }): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { dueAt, dueMileage, status, autoPay, isIncome, merchant } = reminder;
  const vehicle = useRow('vehicles', reminder.vehicleId);
  const event = useRow('events', reminder.eventId);
  const { icon, hue } = getAppearance(reminder);
  const due =
    dueAt !== null && dueMileage === null
      ? describeInstant(dueAt, today)
      : describeDue(ledger, reminder, today);
  return (
    <CardRow
      title={status === 'pending' ? due : describeOutcome(reminder, today)}
      subtitle={joinFacts(
        describeRepeat(ledger, reminder),
        describeEnd(reminder, today),
        status === 'pending' && autoPay && (isIncome ? 'Logs itself' : 'Pays itself'),
        merchant !== reminder.title && merchant,
        vehicle?.name,
        event?.name,
      )}
      leading={<IconTile icon={icon} hue={hue} />}
      trailing={<ReminderAmount reminder={reminder} />}
      isMultiline
    />
  );
}
