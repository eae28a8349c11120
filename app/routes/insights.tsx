import type { DayRange } from '@waypurse/domain/calendar/day';

import { HealthScoreScreen } from '@/screens/insights/HealthScoreScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { MerchantScreen } from '@/screens/merchants/MerchantScreen';

import type { StackRoute, TabRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface TabParams {
    Insights: undefined;
  }
  interface StackParams {
    HealthScore: undefined;
    /** `name` is any spelling. Without a range, the screen shows all time. */
    Merchant: { name: string } & Partial<DayRange>;
  }
}

export const insightsTab: TabRoute = {
  name: 'Insights',
  path: 'insights',
  icon: 'chart-donut',
  getScreen: () => InsightsScreen,
};

export const insightRoutes: StackRoute[] = [
  { name: 'HealthScore', path: 'health-score', getScreen: () => HealthScoreScreen },
  { name: 'Merchant', path: 'merchants/:name', getScreen: () => MerchantScreen },
];
