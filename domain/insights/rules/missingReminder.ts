import { addMonthsToDay, type Day } from '../../calendar/day';
import { formatDay } from '../../calendar/format';
import { combineDayAndTime } from '../../calendar/instant';
import { DEFAULT_CATEGORIES } from '../../records/defaultCategories';
import { DEFAULT_DUE_TIME } from '../../records/tables/reminders';
import { listPendingReminders } from '../../reminders/due';
import {
  getCoveredMerchantKeys,
  isRecurringMerchant,
  listMonthlyCharges,
} from '../merchantHistory';
import type { Recommendation, RuleContext } from './rule';

function getNextChargeDay(latestDay: Day, today: Day): Day {
  let monthCount = 1;
  while (addMonthsToDay(latestDay, monthCount) < today) monthCount += 1;
  return addMonthsToDay(latestDay, monthCount);
}

/** Only a merchant that charges once a month: a weekly shop recurs too, but is no bill. */
export function findMissingReminders({
  ledger,
  merchants,
  today,
  formatAmount,
}: RuleContext): Recommendation[] {
  const coveredKeys = getCoveredMerchantKeys(listPendingReminders(ledger));
  return merchants.flatMap((merchant) => {
    const { key, name, categoryId } = merchant;
    if (coveredKeys.has(key) || !isRecurringMerchant(merchant)) return [];
    const [latest] = listMonthlyCharges(merchant);
    if (!latest) return [];

    const nextDay = getNextChargeDay(latest.date, today);
    return {
      kind: 'missing_reminder',
      subject: key,
      title: `${name} has no reminder`,
      detail: `You pay it every month. Expect about ${formatAmount(latest.amountMinor)} on ${formatDay(nextDay, today)}.`,
      impactMinor: latest.amountMinor,
      action: {
        type: 'add_reminder',
        initial: {
          title: name,
          merchant: name,
          categoryId,
          type: categoryId === DEFAULT_CATEGORIES.subscriptions.id ? 'subscription' : 'bill',
          repeat: 'monthly',
          expectedAmountMinor: latest.amountMinor,
          dueAt: combineDayAndTime(nextDay, DEFAULT_DUE_TIME),
        },
      },
    };
  });
}
