import { filterExpenses } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { SearchBox } from '@/components/controls/SearchBox';
import { useSearchPreparation } from '@/data/expenses';
import { useLedger } from '@/data/ledger';

import { ExpenseList } from '../ExpenseList';
import type { ListFilter } from '../useListFilter';
import { FilterChips } from './FilterChips';
import { FilterTotal } from './FilterTotal';
import { NoExpenses } from './NoExpenses';

interface FilteredListProps {
  listFilter: ListFilter;
  kindSwitch?: ReactNode;
}

export function FilteredList({ listFilter, kindSwitch }: FilteredListProps): ReactNode {
  const { filter, changeFilter, changeSearch, clearFilter } = listFilter;
  const result = filterExpenses(useLedger(), filter);
  useSearchPreparation();

  return (
    <ExpenseList
      title="Expenses"
      panel={
        <>
          {kindSwitch}
          <SearchBox
            placeholder="Search merchants and notes"
            value={filter.search ?? ''}
            onChange={changeSearch}
          />
          <FilterTotal filter={filter} result={result} />
        </>
      }
      expenses={result.expenses}
      empty={<NoExpenses filter={filter} onClearFilter={clearFilter} />}
    >
      <FilterChips filter={filter} onChange={changeFilter} />
    </ExpenseList>
  );
}
