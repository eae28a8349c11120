import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/params';
import { useListFilter } from '@/screens/expenses/useListFilter';

import { IncomeList } from './IncomeList';

/** The incomes behind a figure. */
export function IncomeScreen({ params }: ScreenProps<'Income'>): ReactNode {
  return <IncomeList listFilter={useListFilter(params)} />;
}
