import type { Month } from '@waypurse/domain/calendar/month';

import { BudgetsScreen } from '@/screens/budgets/BudgetsScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Budgets: { month?: Month } | undefined;
  }
}

export const budgetRoutes: StackRoute[] = [
  { name: 'Budgets', path: 'budgets', getScreen: () => BudgetsScreen },
];
