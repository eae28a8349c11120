import type { Expense } from '@waypurse/domain/records/schema';
import { type ComponentType, type ReactNode, useMemo } from 'react';

import { PanelList, type PanelListProps } from '@/components/layout/PanelList';
import type { PanelScreenProps } from '@/components/layout/PanelScreen';
import { usePageLimit } from '@/components/layout/usePageLimit';

import { ExpenseRow } from './ExpenseRow';
import { createItemPager } from './list/createItemPager';
import { DayHeading } from './list/DayHeading';
import { GroupedExpense } from './list/GroupedExpense';

interface ExpenseListProps
  extends PanelScreenProps, Pick<PanelListProps<never>, 'empty' | 'footer'> {
  /** Newest first. */
  expenses: readonly Expense[];
  /** Replaces `ExpenseRow`. */
  Row?: ComponentType<{ expense: Expense }>;
}

/** A `PanelScreen` that ends with any number of expenses, grouped by day. */
export function ExpenseList({
  expenses,
  Row = ExpenseRow,
  ...screen
}: ExpenseListProps): ReactNode {
  const [limit, extendLimit] = usePageLimit();
  const listItems = useMemo(() => createItemPager(expenses), [expenses]);
  const items = listItems(limit);

  return (
    <PanelList
      {...screen}
      items={items}
      gap="none"
      getKey={({ group, expense }) => expense?.id ?? group.day}
      getItemType={({ expense }) => (expense ? 'expense' : 'day')}
      renderItem={({ group, expense }) =>
        expense ? (
          <GroupedExpense
            expense={expense}
            isFirst={expense === group.expenses[0]}
            isLast={expense === group.expenses.at(-1)}
            Row={Row}
          />
        ) : (
          <DayHeading day={group.day} totalMinor={group.totalMinor} />
        )
      }
      onEndReached={() => extendLimit(items.length)}
    />
  );
}
