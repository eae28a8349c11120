import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/navigation/params';
import { IncomeList } from '@/screens/incomes/IncomeList';

import { type EntryKind, EntryKindSwitch } from './EntryKindSwitch';
import { FilteredList } from './list/FilteredList';
import { useListFilter } from './useListFilter';

/** The tab. Its expenses and incomes share one month and one search. */
export function ExpensesScreen({ params }: ScreenProps<'Expenses'>): ReactNode {
  const listFilter = useListFilter(params);
  const [entryKind, setEntryKind] = useState<EntryKind>('expense');
  const List = entryKind === 'expense' ? FilteredList : IncomeList;
  return (
    <List
      listFilter={listFilter}
      kindSwitch={<EntryKindSwitch value={entryKind} onChange={setEntryKind} />}
    />
  );
}

export function FilteredExpensesScreen({ params }: ScreenProps<'FilteredExpenses'>): ReactNode {
  return <FilteredList listFilter={useListFilter(params)} />;
}
