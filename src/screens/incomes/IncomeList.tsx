import { getFilterRange } from '@waypurse/domain/expenses/filters';
import { listIncomes, searchIncomes, sumIncomes } from '@waypurse/domain/incomes/incomes';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { ChipRow } from '@/components/controls/ChipRow';
import { IconButton } from '@/components/controls/IconButton';
import { SearchBox } from '@/components/controls/SearchBox';
import { joinFacts } from '@/components/joinFacts';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelList } from '@/components/layout/PanelList';
import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import { formatPeriod } from '@/screens/expenses/formatPeriod';
import { PeriodChip } from '@/screens/expenses/PeriodChip';
import type { ListFilter } from '@/screens/expenses/useListFilter';

import { IncomeEditor } from './IncomeEditor';
import { IncomeRow } from './parts/IncomeRow';
import { NoIncomes } from './parts/NoIncomes';
import { RepeatingIncomes } from './parts/RepeatingIncomes';

interface IncomeListProps {
  /** Only its period and search apply. */
  listFilter: ListFilter;
  kindSwitch?: ReactNode;
}

export function IncomeList({ listFilter, kindSwitch }: IncomeListProps): ReactNode {
  const { filter, changeFilter, changeSearch, clearFilter } = listFilter;
  const user = useUser();
  const today = useToday();
  const range = getFilterRange(filter, user.monthStartDay);
  const incomes = searchIncomes(listIncomes(useLedger(), range), filter.search ?? '');

  return (
    <PanelList
      title="Income"
      actions={
        <IconButton icon="plus" label="Add income" onPress={() => openSheet(IncomeEditor, {})} />
      }
      panel={
        <>
          {kindSwitch}
          <SearchBox
            placeholder="Search sources and notes"
            value={filter.search ?? ''}
            onChange={changeSearch}
          />
          <HeadlineTile
            label={joinFacts('Total', formatPeriod(filter, today))}
            value={formatMoney(sumIncomes(incomes), user, { showPlus: true })}
            color={incomes.length > 0 ? 'positive' : 'text'}
            caption={formatCount(incomes.length, 'payment')}
          />
        </>
      }
      items={incomes}
      getKey={(income) => income.id}
      renderItem={(income) => <IncomeRow income={income} />}
      empty={<NoIncomes filter={filter} onClearFilter={clearFilter} />}
    >
      <ChipRow>
        <PeriodChip filter={filter} onChange={changeFilter} />
      </ChipRow>
      {!filter.search && <RepeatingIncomes />}
      {incomes.length > 0 && <Section title="Received" variant="label" />}
    </PanelList>
  );
}
