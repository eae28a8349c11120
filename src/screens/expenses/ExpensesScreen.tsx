import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import type { ScreenProps } from '@/navigation/params';
import { IncomeList } from '@/screens/incomes/IncomeList';

import { type EntryKind, EntryKindSwitch } from './EntryKindSwitch';
import { FilteredList } from './list/FilteredList';
import { useListFilter } from './useListFilter';

/** The tab. Its expenses and incomes share one month and one search. */
export function ExpensesScreen({ params }: ScreenProps<'Expenses'>): ReactNode {
  const navigation = useNavigation();
  const listFilter = useListFilter(params);
  const [entryKind, setEntryKind] = useState<EntryKind>('expense');
  // A link to this tab, such as Home's "See all", means its expenses.
  useEffect(() => navigation.addListener('blur', () => setEntryKind('expense')), [navigation]);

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
