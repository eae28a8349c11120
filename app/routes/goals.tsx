import { GoalScreen } from '@/screens/goals/GoalScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Goals: undefined;
    Goal: { id: string };
  }
}

export const goalRoutes: StackRoute[] = [
  { name: 'Goals', path: 'goals', getScreen: () => GoalsScreen },
  { name: 'Goal', path: 'goals/:id', getScreen: () => GoalScreen },
];
