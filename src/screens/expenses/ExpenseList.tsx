import { groupExpensesByDay } from '@waypurse/domain/expenses/grouping';
import type { Expense } from '@waypurse/domain/records/schema';
import { type ComponentType, type ReactNode, useState } from 'react';

import { PanelList, type PanelListProps } from '@/components/layout/PanelList';
import type { PanelScreenProps } from '@/components/layout/PanelScreen';

import { ExpenseRow } from './ExpenseRow';
import { DayHeading } from './list/DayHeading';
import { GroupedExpense } from './list/GroupedExpense';

const PAGE_SIZE = 100;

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
  // FlashList lays out every item that it is given, so it is given one more page at a time.
  const [expenseCount, setExpenseCount] = useState(PAGE_SIZE);
  const items = groupExpensesByDay(expenses, expenseCount).flatMap((group) => [
    { group, expense: null },
    ...group.expenses.map((expense) => ({ group, expense })),
  ]);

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
      onEndReached={() => {
        if (expenseCount < expenses.length) setExpenseCount(items.length + PAGE_SIZE);
      }}
    />
  );
}
