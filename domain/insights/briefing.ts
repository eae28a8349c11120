import { type BudgetLine, listBudgetWarnings } from '../budgets/summary';
import type { Day } from '../calendar/day';
import { addMonths } from '../calendar/month';
import { hasAnyExpense } from '../expenses/filters';
import { getLeftToSpend } from '../incomes/leftToSpend';
import { findRows, type Ledger } from '../ledger/ledger';
import { getReminderAlerts, listCostsDueSoon } from '../reminders/briefing';
import { listRecommendations } from './recommendations';
import type { Recommendation, RecommendationKind, RuleContext } from './rules/rule';

const MAX_RECOMMENDATION_COUNT = 3;
/** A new or imported account has many of these, so the briefing shows one of each at a time. */
const SETUP_KINDS: RecommendationKind[] = ['missing_reminder', 'suggested_limit'];

export interface Briefing {
  warnings: BudgetLine[];
  /** At most three, each on a subject that nothing else in the briefing covers. */
  recommendations: Recommendation[];
  /** The account has expenses, and no budget, reminder or shortfall needs attention. */
  hasNoAlerts: boolean;
}

function hasReminderAlerts(ledger: Ledger, today: Day): boolean {
  const { overdue, approaching } = getReminderAlerts(ledger, today);
  return overdue.length + approaching.length + listCostsDueSoon(ledger, today).length > 0;
}

function hasShortfall(ledger: Ledger, today: Day): boolean {
  const { incomeMinor, leftMinor } = getLeftToSpend(ledger, today);
  return incomeMinor > 0 && leftMinor < 0;
}

function isRepetition(candidate: Recommendation, selected: Recommendation): boolean {
  return (
    candidate.subject === selected.subject ||
    (candidate.kind === selected.kind && SETUP_KINDS.includes(candidate.kind))
  );
}

function selectRecommendations(
  ranked: readonly Recommendation[],
  coveredSubjects: readonly string[],
): Recommendation[] {
  const selection: Recommendation[] = [];
  for (const candidate of ranked) {
    if (selection.length === MAX_RECOMMENDATION_COUNT) break;
    const isCovered =
      coveredSubjects.includes(candidate.subject) ||
      selection.some((selected) => isRepetition(candidate, selected));
    if (!isCovered) selection.push(candidate);
  }
  return selection;
}

/** It accepts a partial ledger. */
export function getBriefing(context: RuleContext): Briefing {
  const { ledger, today, month, budgets: summary } = context;
  const warnings = listBudgetWarnings(summary);
  // While a month has no limits, the briefing offers to copy those of the month before.
  const offeredBudgets =
    summary.lines.length === 0 ? findRows(ledger, 'budgets', 'month', addMonths(month, -1)) : [];
  const coveredIds = [...warnings.map(({ budget }) => budget), ...offeredBudgets].map(
    ({ categoryId }) => categoryId,
  );

  const recommendations = selectRecommendations(listRecommendations(context), coveredIds);
  const hasNoAlerts =
    hasAnyExpense(ledger) &&
    warnings.length === 0 &&
    !hasReminderAlerts(ledger, today) &&
    !hasShortfall(ledger, today) &&
    recommendations.every(({ kind }) => kind !== 'document_expiry');
  return { warnings, recommendations, hasNoAlerts };
}
