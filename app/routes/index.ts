import type { StackRoute, TabRoute } from '../navigation/route';
import { backupRoutes } from './backup';
import { budgetRoutes } from './budgets';
import { categoryRoutes } from './categories';
import { eventRoutes } from './events';
import { expenseRoutes, expensesTab } from './expenses';
import { goalRoutes } from './goals';
import { homeTab } from './home';
import { importRoutes } from './imports';
import { incomeRoutes } from './incomes';
import { insightRoutes, insightsTab } from './insights';
import { notSavedRoutes } from './notSaved';
import { reminderRoutes } from './reminders';
import { settingsRoutes } from './settings';
import { timelineRoutes, timelineTab } from './timeline';
import { vehicleRoutes } from './vehicles';

/** In the order of the tab bar. */
export const TAB_ROUTES: readonly TabRoute[] = [homeTab, expensesTab, insightsTab, timelineTab];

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
