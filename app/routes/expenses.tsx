import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';

import { ExpensesScreen, FilteredExpensesScreen } from '@/screens/expenses/ExpensesScreen';

import type { StackRoute, TabRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface TabParams {
    Expenses: ExpenseFilter | undefined;
  }
  interface StackParams {
    /** The expenses behind a figure. It is pushed, so that Back returns to that figure. */
    FilteredExpenses: ExpenseFilter;
  }
}

export const expensesTab: TabRoute = {
  name: 'Expenses',
  path: 'expenses',
  icon: 'receipt-text',
  getScreen: () => ExpensesScreen,
};

export const expenseRoutes: StackRoute[] = [
  { name: 'FilteredExpenses', path: 'expenses/filtered', getScreen: () => FilteredExpensesScreen },
];
