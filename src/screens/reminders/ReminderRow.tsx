import type { Day } from '@waypurse/domain/calendar/day';
import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import type { Reminder } from '@waypurse/domain/records/schema';
import { describeDue, describeOutcome, describeRepeat } from '@waypurse/domain/reminders/describe';
import { getDueState } from '@waypurse/domain/reminders/due';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow } from '@/components/rows/ListRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';
import { useLedger, useRow, useRows } from '@/data/ledger';

import { ReminderSheet } from './actions/ReminderSheet';
import { ReminderAmount } from './list/ReminderAmount';
import { getAppearance } from './reminderTypes';

interface ReminderRowProps {
  reminder: Reminder;
  /** Shown instead of its due date, for a later occurrence of its series. */
  laterDay?: Day;
  /** For the vehicle's own screen. */
  isVehicleHidden?: boolean;
}

/** A pending or finished reminder, which opens its actions. Put it in a `RowGroup`. */
export function ReminderRow({ reminder, laterDay, isVehicleHidden }: ReminderRowProps): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { id, title, status, autoPay, isIncome } = reminder;
  const { icon, hue } = getAppearance(reminder);
  const isPending = status === 'pending';
  const isOverdue = isPending && !laterDay && getDueState(ledger, reminder, today) === 'overdue';
  // Two vehicles have reminders with the same titles, such as "MOT".
  const hasSeveralVehicles = useRows('vehicles').length > 1;
  const vehicle = useRow('vehicles', isVehicleHidden ? null : reminder.vehicleId);
  const subtitle = isPending
    ? joinFacts(
        laterDay ? formatRelativeDay(laterDay, today) : describeDue(ledger, reminder, today),
        isOverdue && 'Overdue',
        !isOverdue && (autoPay && !isIncome ? 'Pays itself' : describeRepeat(ledger, reminder)),
      )
    : describeOutcome(reminder, today);

  return (
    <ListRow
      title={joinFacts(title, hasSeveralVehicles && vehicle?.name)}
      subtitle={subtitle}
      leading={<IconTile icon={icon} hue={isOverdue ? 'red' : hue} />}
      marker={<PendingIcon table="reminders" id={id} />}
      trailing={<ReminderAmount reminder={reminder} />}
      onPress={() => openSheet(ReminderSheet, { reminder })}
    />
  );
}
