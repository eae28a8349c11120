import { type BudgetLine, getBudgetSummary, listBudgetWarnings } from '../budgets/summary';
import type { Day } from '../calendar/day';
import { addMonths, getMonthOfDay } from '../calendar/month';
import { hasAnyExpense } from '../expenses/filters';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { getReminderAlerts, listCostsDueSoon } from '../reminders/briefing';
import { listRecommendations } from './recommendations';
import type { Recommendation } from './rules/rule';

const MAX_RECOMMENDATION_COUNT = 3;

export interface Briefing {
  warnings: BudgetLine[];
  /** At most three, each on a subject that nothing else in the briefing covers. */
  recommendations: Recommendation[];
  /** The account has expenses, and no budget or reminder needs attention. */
  isQuiet: boolean;
}

function hasReminderNews(ledger: Ledger, today: Day): boolean {
  const { overdue, approaching } = getReminderAlerts(ledger, today);
  return overdue.length + approaching.length + listCostsDueSoon(ledger, today).length > 0;
}

/** It accepts a partial ledger. */
export function getBriefing(ledger: Ledger, today: Day): Briefing {
  const month = getMonthOfDay(today, getUser(ledger).monthStartDay);
  const summary = getBudgetSummary(ledger, month);
  const warnings = listBudgetWarnings(summary);
  // While a month has no limits, the briefing offers to copy those of the month before.
  const offeredBudgets =
    summary.lines.length === 0 ? findRows(ledger, 'budgets', 'month', addMonths(month, -1)) : [];
  const coveredIds = [...warnings.map(({ budget }) => budget), ...offeredBudgets].map(
    ({ categoryId }) => categoryId,
  );

  const recommendations = listRecommendations(ledger, today)
    .filter(({ subject }) => !coveredIds.includes(subject))
    .filter(
      ({ subject }, index, all) => all.findIndex((other) => other.subject === subject) === index,
    )
    .slice(0, MAX_RECOMMENDATION_COUNT);
  const isQuiet =
    hasAnyExpense(ledger) &&
    warnings.length === 0 &&
    !hasReminderNews(ledger, today) &&
    recommendations.every(({ kind }) => kind !== 'document_expiry');
  return { warnings, recommendations, isQuiet };
}
