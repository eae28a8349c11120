import type { Expense } from '@waypurse/domain/records/schema';
import type { ComponentType, ReactNode } from 'react';

import { RowGroupItem } from '@/components/rows/RowGroup';

interface GroupedExpenseProps {
  expense: Expense;
  isFirst: boolean;
  isLast: boolean;
  Row: ComponentType<{ expense: Expense }>;
}

/** Its props are stable, so a row whose expense is unchanged does not re-render with the list. */
export function GroupedExpense({ expense, isFirst, isLast, Row }: GroupedExpenseProps): ReactNode {
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Row expense={expense} />
    </RowGroupItem>
  );
}
