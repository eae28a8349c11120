import { type ExpenseFilter, filterExpenses } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { SearchBox } from '@/components/controls/SearchBox';
import { useCurrentMonth } from '@/data/clock';
import { useSearchPreparation } from '@/data/expenses';
import { useLedger } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { useStateFromParams } from '@/navigation/useStateFromParams';

import { ExpenseList } from './ExpenseList';
import { FilterChips } from './list/FilterChips';
import { NO_PERIOD, readFilterParams } from './list/filterParams';
import { FilterTotal } from './list/FilterTotal';
import { NoExpenses } from './list/NoExpenses';

export function ExpensesScreen({
  params,
}: ScreenProps<'Expenses' | 'FilteredExpenses'>): ReactNode {
  const month = useCurrentMonth();
  const [filter, setFilter] = useStateFromParams(
    params,
    params ? readFilterParams(params) : { month },
  );
  const result = filterExpenses(useLedger(), filter);
  useSearchPreparation();

  function changeFilter(change: ExpenseFilter): void {
    setFilter({ ...filter, ...change });
  }

  function changeSearch(search: string): void {
    // A new search covers the whole history. The month chip can then narrow it.
    changeFilter(filter.search ? { search } : { ...NO_PERIOD, search });
  }

  return (
    <ExpenseList
      title="Expenses"
      panel={
        <>
          <SearchBox
            placeholder="Search merchants and notes"
            value={filter.search ?? ''}
            onChange={changeSearch}
          />
          <FilterTotal filter={filter} result={result} />
        </>
      }
      expenses={result.expenses}
      empty={<NoExpenses onClearFilter={() => setFilter({})} />}
    >
      <FilterChips filter={filter} onChange={changeFilter} />
    </ExpenseList>
  );
}
