import { formatCarried } from '@waypurse/domain/budgets/state';
import type { BudgetLine } from '@waypurse/domain/budgets/summary';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useUser } from '@/data/ledger';

import { BudgetBar } from './BudgetBar';
import { BudgetStateBadge } from './BudgetStateBadge';

export function BudgetRow({ line, onPress }: { line: BudgetLine; onPress(): void }): ReactNode {
  const user = useUser();
  const limit = `${formatMoney(line.budget.limitMinor, user)} limit`;
  return (
    <CardRow
      title={line.category.name}
      subtitle={
        line.category.rollover
          ? joinFacts(limit, formatCarried(line.carriedMinor, user))
          : undefined
      }
      isMultiline={line.category.rollover}
      leading={<CategoryTile category={line.category} size="sm" />}
      marker={<PendingIcon table="budgets" id={line.budget.id} />}
      trailing={<BudgetStateBadge progress={line} />}
      onPress={onPress}
    >
      <BudgetBar progress={line} />
    </CardRow>
  );
}
