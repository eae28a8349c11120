import { combineDayAndTime } from '../calendar/instant';
import type { Ledger } from '../ledger/ledger';
import { deriveId } from '../records/ids';
import { fillDefaults } from '../records/rows';
import type { Income, Reminder } from '../records/schema';
import { RecordError } from '../records/validation';
import { listRepeatingIncomes } from '../reminders/due';
import { getNextOccurrence } from '../reminders/recurrence';
import { normalizeText } from '../text/text';
import { type Change, createRow } from '../writes/changes';

const INCOME_SCHEDULES = {
  monthly: { repeat: 'monthly', repeatInterval: 1 },
  weekly: { repeat: 'weekly', repeatInterval: 1 },
  fortnightly: { repeat: 'weekly', repeatInterval: 2 },
  fourWeekly: { repeat: 'weekly', repeatInterval: 4 },
  yearly: { repeat: 'yearly', repeatInterval: 1 },
} as const satisfies Record<string, Pick<Reminder, 'repeat' | 'repeatInterval'>>;

export type IncomeSchedule = keyof typeof INCOME_SCHEDULES;

/** What an income without a source is called. */
export const UNNAMED_SOURCE = 'Income';

const LOGGING_TIME = '00:00';

/**
 * Starts a series that logs `income` again on `schedule`, from one period after its date.
 * @throws RecordError if that source already repeats, and would be logged twice.
 */
export function buildIncomeSeries(
  ledger: Ledger,
  income: Pick<Income, 'id' | 'amountMinor' | 'date' | 'source'>,
  schedule: IncomeSchedule,
): Change[] {
  const title = income.source ?? UNNAMED_SOURCE;
  const existing = listRepeatingIncomes(ledger).find(
    (reminder) => normalizeText(reminder.title) === normalizeText(title),
  );
  if (existing) {
    throw new RecordError('invalid_field', {
      schedule: `“${existing.title}” already repeats. Change it in the Income list, or use another name.`,
    });
  }
  const first = fillDefaults('reminders', {
    id: deriveId('income-series', income.id),
    title,
    type: 'task',
    dueAt: combineDayAndTime(income.date, LOGGING_TIME),
    expectedAmountMinor: income.amountMinor,
    isIncome: true,
    autoPay: true,
    ...INCOME_SCHEDULES[schedule],
  });
  const next = getNextOccurrence(first, { latest: null });
  return next ? [createRow('reminders', next.id, next)] : [];
}
