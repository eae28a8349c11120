import type { BudgetLine } from '@waypurse/domain/budgets/summary';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';

import { BudgetBar } from './BudgetBar';
import { BudgetStateBadge } from './BudgetStateBadge';

export function BudgetRow({ line, onPress }: { line: BudgetLine; onPress(): void }): ReactNode {
  return (
    <CardRow
      title={line.category.name}
      leading={<CategoryTile category={line.category} size="sm" />}
      marker={<PendingIcon table="budgets" id={line.budget.id} />}
      trailing={<BudgetStateBadge progress={line} />}
      onPress={onPress}
    >
      <BudgetBar progress={line} />
    </CardRow>
  );
}
