import { ALL_TIME, countDaysBetween, type Day, type DayRange, isInRange } from '../calendar/day';
import { getMonthRangeOfDay } from '../calendar/month';
import { getUser, type Ledger, listRows } from '../ledger/ledger';
import { getSmallestAmount, sumAmounts } from '../money/amount';
import { listCostsDue, sumCostsDue } from '../reminders/costs';
import { getCashFlow } from './cashFlow';

export interface LeftToSpendFigures {
  /** The period that contains today. */
  range: DayRange;
  incomeMinor: number;
  spentMinor: number;
  /** Goal contributions less withdrawals. */
  savedMinor: number;
  /** Pending costs that are overdue, or fall due by the period's end. */
  unpaidMinor: number;
  leftMinor: number;
  /** The days that remain, today included. */
  dayCount: number;
  /** Rounded down, so that spending it daily never exceeds `leftMinor`. Never negative. */
  dailyMinor: number;
}

export function getLeftToSpend(ledger: Ledger, today: Day): LeftToSpendFigures {
  const user = getUser(ledger);
  const range = getMonthRangeOfDay(today, user.monthStartDay);
  const { incomeMinor, spentMinor, netMinor } = getCashFlow(ledger, range);
  const savedMinor = sumAmounts(
    listRows(ledger, 'contributions').filter(({ date }) => isInRange(date, range)),
    (contribution) => contribution.amountMinor,
  );
  const unpaidMinor = sumCostsDue(listCostsDue(ledger, { ...ALL_TIME, end: range.end }, today));
  const leftMinor = netMinor - savedMinor - unpaidMinor;

  const dayCount = countDaysBetween(today, range.end) + 1;
  const stepMinor = getSmallestAmount(user);
  const dailyMinor = Math.floor(Math.max(leftMinor, 0) / (dayCount * stepMinor)) * stepMinor;
  return {
    range,
    incomeMinor,
    spentMinor,
    savedMinor,
    unpaidMinor,
    leftMinor,
    dayCount,
    dailyMinor,
  };
}
