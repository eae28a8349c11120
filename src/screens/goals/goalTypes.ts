import type { SavingsGoal } from '@waypurse/domain/records/schema';

import { type Appearance, listAppearanceOptions } from '@/components/appearance';

export const GOAL_APPEARANCES: Record<SavingsGoal['type'], Appearance> = {
  emergency: { label: 'Emergency fund', icon: 'umbrella', hue: 'teal' },
  travel: { label: 'Travel', icon: 'airplane', hue: 'cyan' },
  property: { label: 'Property', icon: 'home', hue: 'brown' },
  education: { label: 'Education', icon: 'school', hue: 'purple' },
  investment: { label: 'Investment', icon: 'chart-line', hue: 'green' },
  loan_payoff: { label: 'Loan payoff', icon: 'bank-check', hue: 'indigo' },
};

export const GOAL_TYPE_OPTIONS = listAppearanceOptions(GOAL_APPEARANCES);
