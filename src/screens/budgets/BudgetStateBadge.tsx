import type { BudgetProgress } from '@waypurse/domain/budgets/state';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';

/** Puts a warning or over state in words. It is absent for ok. */
export function BudgetStateBadge({ progress }: { progress: BudgetProgress }): ReactNode {
  if (progress.state === 'ok') return null;
  if (progress.state === 'over')
    return <Badge label="Over limit" tone="negative" icon="alert-circle" />;
  const label = progress.remainingMinor === 0 ? 'At limit' : 'Near limit';
  return <Badge label={label} tone="warning" icon="alert" />;
}
