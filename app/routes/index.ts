import type { StackRoute, TabRoute } from '../navigation/route';
import { budgetRoutes } from './budgets';
import { categoryRoutes } from './categories';
import { expenseRoutes, expensesTab } from './expenses';
import { reminderRoutes } from './reminders';
import { vehicleRoutes } from './vehicles';
import { eventRoutes } from './events';
import { goalRoutes } from './goals';
import { timelineRoutes, timelineTabs } from './timeline';
import { insightRoutes } from './insights';
import { incomeRoutes } from './incomes';
import { importRoutes } from './imports';
import { backupRoutes } from './backup';
import { homeTab } from './home';
import { notSavedRoutes } from './notSaved';
import { settingsRoutes } from './settings';

/** In the order of the tab bar. */
export const TAB_ROUTES: readonly TabRoute[] = [homeTab, expensesTab, ...timelineTabs];

/** The screens that a signed-in user can open above the tabs. */
export const STACK_ROUTES: readonly StackRoute[] = [
  ...budgetRoutes,
  ...categoryRoutes,
  ...expenseRoutes,
  ...reminderRoutes,
  ...vehicleRoutes,
  ...eventRoutes,
  ...goalRoutes,
  ...timelineRoutes,
  ...insightRoutes,
  ...incomeRoutes,
  ...importRoutes,
  ...backupRoutes,
  ...notSavedRoutes,
  ...settingsRoutes,
];
