import { ALL_TIME, type Day } from '../calendar/day';
import { getMonthOfDay } from '../calendar/month';
import { getUser, type Ledger } from '../ledger/ledger';
import type { Merchant } from '../merchants/merchants';
import { getAverageAmount, sumAmounts } from '../money/amount';
import { type CostDue, getRangeAhead, listCostsDue, sumCostsDue } from '../reminders/costs';
import {
  getCoveredMerchantKeys,
  isRecurringMerchant,
  listMerchantHistories,
  listUnscheduledTotals,
} from './merchantHistory';

export const FORECAST_DAY_COUNT = 30;

interface RecurringCost {
  merchant: Merchant;
  /** Its mean total in the last three whole months. */
  amountMinor: number;
}

export interface Forecast {
  /** Soonest first. */
  scheduled: CostDue[];
  scheduledMinor: number;
  /** Largest first. */
  recurring: RecurringCost[];
  recurringMinor: number;
  totalMinor: number;
  /** Not part of `totalMinor`. */
  overdueMinor: number;
}

function listRecurringCosts(
  ledger: Ledger,
  today: Day,
  scheduled: readonly CostDue[],
): RecurringCost[] {
  const coveredKeys = getCoveredMerchantKeys(scheduled.map(({ reminder }) => reminder));
  return listMerchantHistories(ledger, getMonthOfDay(today, getUser(ledger).monthStartDay))
    .filter((merchant) => !coveredKeys.has(merchant.key) && isRecurringMerchant(merchant))
    .map((merchant) => ({
      merchant,
      amountMinor: getAverageAmount(listUnscheduledTotals(merchant)),
    }))
    .sort((left, right) => right.amountMinor - left.amountMinor);
}

/** The costs of the next 30 days: reminders that fall due, and merchants that recur without one. */
export function getForecast(ledger: Ledger, today: Day): Forecast {
  const { end } = getRangeAhead(today, FORECAST_DAY_COUNT);
  const costs = listCostsDue(ledger, { start: ALL_TIME.start, end }, today);
  const scheduled = costs.filter(({ day }) => day >= today);
  const recurring = listRecurringCosts(ledger, today, scheduled);
  const scheduledMinor = sumCostsDue(scheduled);
  const recurringMinor = sumAmounts(recurring, ({ amountMinor }) => amountMinor);
  return {
    scheduled,
    scheduledMinor,
    recurring,
    recurringMinor,
    totalMinor: scheduledMinor + recurringMinor,
    overdueMinor: sumCostsDue(costs) - scheduledMinor,
  };
}
