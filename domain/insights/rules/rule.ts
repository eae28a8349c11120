import type { BudgetSummary } from '../../budgets/summary';
import type { Day, DayRange } from '../../calendar/day';
import type { Month } from '../../calendar/month';
import type { ExpenseFilter } from '../../expenses/filters';
import type { Ledger } from '../../ledger/ledger';
import type { Budget, Reminder } from '../../records/schema';
import type { MerchantHistory } from '../merchantHistory';

export type RecommendationKind =
  | 'over_budget'
  | 'budget_pace'
  | 'suggested_limit'
  | 'merchant_increase'
  | 'price_rise'
  | 'missing_reminder'
  | 'double_entry'
  | 'goal_behind'
  | 'document_expiry';

/** Where the user acts on a recommendation. */
export type RecommendationAction =
  | { type: 'open_expenses'; filter: ExpenseFilter }
  | { type: 'open_merchant'; name: string }
  | { type: 'open_goal'; id: string }
  | { type: 'open_vehicle'; id: string }
  | { type: 'add_budget'; initial: Partial<Budget> }
  | { type: 'add_reminder'; initial: Partial<Reminder> };

export interface Recommendation {
  kind: RecommendationKind;
  /** What it is about, such as a category's id or a merchant's key. It does not change with the figures. */
  subject: string;
  title: string;
  detail: string;
  /** The amount by which it is ranked. Null for a deadline that has no amount. */
  impactMinor: number | null;
  action: RecommendationAction;
}

export interface RuleContext {
  /** It may be partial: a rule reads no expense older than the three months before `month`. */
  ledger: Ledger;
  today: Day;
  month: Month;
  monthRange: DayRange;
  budgets: BudgetSummary;
  merchants: readonly MerchantHistory[];
  formatAmount(amountMinor: number): string;
}
