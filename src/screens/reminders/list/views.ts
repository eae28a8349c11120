import type { Day } from '@waypurse/domain/calendar/day';
import type { Ledger } from '@waypurse/domain/ledger/ledger';
import type { Reminder } from '@waypurse/domain/records/schema';
import { listSubscriptions } from '@waypurse/domain/reminders/costs';
import {
  groupByDueState,
  listFinishedReminders,
  listRepeatingIncomes,
} from '@waypurse/domain/reminders/due';

import type { IconName } from '@/components/Icon';

export interface ReminderSection {
  title: string;
  reminders: readonly Reminder[];
}

/** One of the lists that the Reminders screen switches between. */
interface ReminderView {
  label: string;
  listSections(ledger: Ledger, today: Day): ReminderSection[];
  empty: { icon: IconName; title: string; message: string };
  /** The label of the empty state's button, if it has one. */
  addLabel?: string;
  /** The values of a reminder that is added from this list. */
  initial?: Partial<Reminder>;
}

const TO_DO_VIEW: ReminderView = {
  label: 'To do',
  listSections(ledger, today) {
    const groups = groupByDueState(ledger, today);
    return [
      { title: 'Overdue', reminders: groups.overdue },
      { title: 'Today', reminders: groups.today },
      { title: 'Upcoming', reminders: groups.upcoming },
    ];
  },
  empty: {
    icon: 'bell',
    title: 'Nothing to remember',
    message: 'Add a bill, a renewal or an appointment, and Waypurse tells you when it’s due.',
  },
  addLabel: 'Add a reminder',
};

const SUBSCRIPTIONS_VIEW: ReminderView = {
  label: 'Subscriptions',
  listSections: (ledger) => [{ title: 'Next payments', reminders: listSubscriptions(ledger) }],
  empty: {
    icon: 'autorenew',
    title: 'No subscriptions',
    message: 'Add each one once, and see what they cost you a month and a year.',
  },
  addLabel: 'Add a subscription',
  initial: { type: 'subscription', repeat: 'monthly' },
};

const HISTORY_VIEW: ReminderView = {
  label: 'History',
  listSections: (ledger) => [{ title: 'Finished', reminders: listFinishedReminders(ledger) }],
  empty: {
    icon: 'history',
    title: 'Nothing finished yet',
    message: 'Reminders that you mark done or skip are kept here.',
  },
};

const INCOME_VIEW: ReminderView = {
  label: 'Income',
  listSections: (ledger) => [{ title: 'Regular income', reminders: listRepeatingIncomes(ledger) }],
  empty: {
    icon: 'cash-plus',
    title: 'No regular income',
    message: 'Add your salary once, and it logs itself every payday.',
  },
  addLabel: 'Add regular income',
  initial: { isIncome: true },
};

export const VIEWS = {
  toDo: TO_DO_VIEW,
  history: HISTORY_VIEW,
  subscriptions: SUBSCRIPTIONS_VIEW,
  income: INCOME_VIEW,
};

export type ViewName = keyof typeof VIEWS;

export const VIEW_OPTIONS = Object.entries(VIEWS).map(([name, { label }]) => ({
  value: name as ViewName,
  label,
}));
