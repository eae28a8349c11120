import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';

import { useCurrentMonth } from '@/data/clock';
import { useStateFromParams } from '@/navigation/useStateFromParams';

import { NO_PERIOD, readFilterParams } from './list/filterParams';

export interface ListFilter {
  filter: ExpenseFilter;
  /** Takes only the criteria that change. */
  changeFilter(change: ExpenseFilter): void;
  changeSearch(search: string): void;
  clearFilter(): void;
}

/** A list's filter, which starts as the route's `params` or as this month. */
export function useListFilter(params: ExpenseFilter | undefined): ListFilter {
  const month = useCurrentMonth();
  const [filter, setFilter] = useStateFromParams(
    params,
    params ? readFilterParams(params) : { month },
  );
  const changeFilter = (change: ExpenseFilter): void => setFilter({ ...filter, ...change });
  return {
    filter,
    changeFilter,
    // A new search covers the whole history. The month chip can then narrow it.
    changeSearch: (search) => changeFilter(filter.search ? { search } : { ...NO_PERIOD, search }),
    clearFilter: () => setFilter({}),
  };
}
