import type { StackRoute, TabRoute } from '../navigation/route';
import { budgetRoutes } from './budgets';
import { categoryRoutes } from './categories';
import { expenseRoutes, expensesTab } from './expenses';
import { homeTab } from './home';
import { notSavedRoutes } from './notSaved';
import { settingsRoutes } from './settings';

/** In the order of the tab bar. */
export const TAB_ROUTES: readonly TabRoute[] = [homeTab, expensesTab];

/** The screens that a signed-in user can open above the tabs. */
export const STACK_ROUTES: readonly StackRoute[] = [
  ...budgetRoutes,
  ...categoryRoutes,
  ...expenseRoutes,
  ...notSavedRoutes,
  ...settingsRoutes,
];
