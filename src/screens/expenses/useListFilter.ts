import type { ExpenseFilter, PeriodFilter } from '@waypurse/domain/expenses/filters';
import { useState } from 'react';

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
  const [periodBeforeSearch, setPeriodBeforeSearch] = useState<PeriodFilter>({});
  const changeFilter = (change: ExpenseFilter): void => setFilter({ ...filter, ...change });

  /** A new search covers the whole history, and clearing it restores the period that it replaced. */
  function changeSearch(search: string): void {
    if (search === '') {
      changeFilter({ ...periodBeforeSearch, search });
    } else if (filter.search) {
      changeFilter({ search });
    } else {
      setPeriodBeforeSearch({ month: filter.month, start: filter.start, end: filter.end });
      changeFilter({ ...NO_PERIOD, search });
    }
  }

  return { filter, changeFilter, changeSearch, clearFilter: () => setFilter({}) };
}
