import { getBudgetSummary } from '../budgets/summary';
import type { Day } from '../calendar/day';
import { getMonthOfDay, getMonthRange, type Month } from '../calendar/month';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { formatMoney } from '../money/format';
import { deriveId } from '../records/ids';
import { compareStrings } from '../text/text';
import { type Change, createRow, deleteRow } from '../writes/changes';
import { listMerchantHistories } from './merchantHistory';
import { findProjectedOverspends } from './rules/budgetPace';
import { findExpiringDocuments } from './rules/documentExpiry';
import { findDoubleEntries } from './rules/doubleEntry';
import { findGoalsBehind } from './rules/goalBehind';
import { findMerchantIncreases } from './rules/merchantIncrease';
import { findMissingReminders } from './rules/missingReminder';
import { findExceededBudgets } from './rules/overBudget';
import { findPriceRises } from './rules/priceRise';
import type { Recommendation, RuleContext } from './rules/rule';
import { suggestLimits } from './rules/suggestedLimit';

const RULES = [
  findExceededBudgets,
  findProjectedOverspends,
  suggestLimits,
  findMerchantIncreases,
  findPriceRises,
  findMissingReminders,
  findDoubleEntries,
  findGoalsBehind,
  findExpiringDocuments,
];

export function getRecommendationKey({ kind, subject }: Recommendation): string {
  return `${kind}:${subject}`;
}

function compareByImpact(left: Recommendation, right: Recommendation): number {
  return (
    Number(right.impactMinor === null) - Number(left.impactMinor === null) ||
    (right.impactMinor ?? 0) - (left.impactMinor ?? 0) ||
    compareStrings(getRecommendationKey(left), getRecommendationKey(right))
  );
}

export function createRuleContext(ledger: Ledger, today: Day): RuleContext {
  const user = getUser(ledger);
  const month = getMonthOfDay(today, user.monthStartDay);
  return {
    ledger,
    today,
    month,
    monthRange: getMonthRange(month, user.monthStartDay),
    budgets: getBudgetSummary(ledger, month),
    merchants: listMerchantHistories(ledger, month),
    formatAmount: (amountMinor) => formatMoney(amountMinor, user),
  };
}

/** Deadlines first, then by `impactMinor`, without this month's dismissed ones. */
export function listRecommendations(context: RuleContext): Recommendation[] {
  const { ledger, month } = context;
  const dismissals = findRows(ledger, 'dismissals', 'month', month);
  const dismissedKeys = new Set(dismissals.map(({ recommendationKey }) => recommendationKey));
  return RULES.flatMap((applyRule) => applyRule(context))
    .filter((recommendation) => !dismissedKeys.has(getRecommendationKey(recommendation)))
    .sort(compareByImpact);
}

function deriveDismissalId(recommendation: Recommendation, month: Month): string {
  return deriveId('dismissal', month, getRecommendationKey(recommendation));
}

export function buildDismissal(recommendation: Recommendation, month: Month): Change[] {
  const values = { month, recommendationKey: getRecommendationKey(recommendation) };
  return [createRow('dismissals', deriveDismissalId(recommendation, month), values)];
}

export function buildDismissalUndo(recommendation: Recommendation, month: Month): Change[] {
  return [deleteRow('dismissals', deriveDismissalId(recommendation, month))];
}
