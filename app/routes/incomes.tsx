import type { PeriodFilter } from '@waypurse/domain/expenses/filters';

import { IncomeScreen } from '@/screens/incomes/IncomeScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Income: PeriodFilter | undefined;
  }
}

export const incomeRoutes: StackRoute[] = [
  { name: 'Income', path: 'income', getScreen: () => IncomeScreen },
];
