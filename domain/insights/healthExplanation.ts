import type { MoneyUnit } from '../money/amount';
import { formatMoney } from '../money/format';
import { formatCount } from '../text/text';
import { BILL_DAY_COUNT, type HealthPartName, type HealthScore, MAX_POINTS } from './healthScore';

export type HealthRating = 'Good' | 'Fair' | 'Needs care';

export interface HealthPartExplanation {
  name: HealthPartName;
  title: string;
  /** Rounded to one decimal. */
  points: number;
  maxPoints: number;
  /** Why the part has its points. */
  reason: string;
  /** What would raise it. Null at full points. */
  advice: string | null;
}

interface PartTexts {
  name: HealthPartName;
  title: string;
  reason: string;
  advice: string;
}

const MIN_GOOD_SCORE = 75;
const MIN_FAIR_SCORE = 50;

export function getHealthRating(score: number): HealthRating {
  if (score >= MIN_GOOD_SCORE) return 'Good';
  return score >= MIN_FAIR_SCORE ? 'Fair' : 'Needs care';
}

function roundPoints(points: number): number {
  return Number(points.toFixed(1));
}

function explainBudgets({ limitCount, overCount }: HealthScore['budgets']): PartTexts {
  const part = { name: 'budgets', title: 'Within budget' } as const;
  if (limitCount === 0) {
    return {
      ...part,
      reason: 'No limits this month, so this part gives half its points.',
      advice: 'Set a limit and keep to it for the other half.',
    };
  }
  return {
    ...part,
    reason: `${limitCount - overCount} of ${formatCount(limitCount, 'limit')} kept this month.`,
    advice: `Each limit kept is worth ${roundPoints(MAX_POINTS.budgets / limitCount)} points.`,
  };
}

function explainSpending(
  { spentMinor, averageMinor }: HealthScore['spending'],
  unit: MoneyUnit,
): PartTexts {
  return {
    name: 'spending',
    title: 'Steady spending',
    reason:
      averageMinor === null
        ? 'No earlier month to compare with, so this part gives full points.'
        : `${formatMoney(spentMinor, unit)} this month, against an average of ${formatMoney(averageMinor, unit)}.`,
    advice: 'A month at or below your average earns full points.',
  };
}

function explainBills({ onTimeCount, lateCount }: HealthScore['bills']): PartTexts {
  const billCount = onTimeCount + lateCount;
  return {
    name: 'bills',
    title: 'Bills on time',
    reason:
      billCount === 0
        ? `No bills were due in the last ${BILL_DAY_COUNT} days, so this part gives full points.`
        : `${onTimeCount} of ${formatCount(billCount, 'bill')} paid on time in the last ${BILL_DAY_COUNT} days.`,
    advice: 'Pay your next bills by the day they’re due.',
  };
}

function explainSaving({ points }: HealthScore['saving']): PartTexts {
  return {
    name: 'saving',
    title: 'Saving',
    reason: points > 0 ? 'You added to a goal this month.' : 'Nothing added to a goal this month.',
    advice: `Add any amount to a goal for ${MAX_POINTS.saving} points.`,
  };
}

export function explainHealthScore(health: HealthScore, unit: MoneyUnit): HealthPartExplanation[] {
  return [
    explainBudgets(health.budgets),
    explainSpending(health.spending, unit),
    explainBills(health.bills),
    explainSaving(health.saving),
  ].map((texts) => {
    const { points } = health[texts.name];
    const maxPoints = MAX_POINTS[texts.name];
    return {
      ...texts,
      points: roundPoints(points),
      maxPoints,
      advice: points < maxPoints ? texts.advice : null,
    };
  });
}
