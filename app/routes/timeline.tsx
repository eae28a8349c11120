import { TimelineEntryScreen } from '@/screens/timeline/TimelineEntryScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';

import type { StackRoute, TabRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface TabParams {
    Timeline: undefined;
  }
  interface StackParams {
    TimelineEntry: { id: string };
  }
}

export const timelineRoutes: StackRoute[] = [
  { name: 'TimelineEntry', path: 'timeline/:id', getScreen: () => TimelineEntryScreen },
];

export const timelineTab: TabRoute = {
  name: 'Timeline',
  path: 'timeline',
  icon: 'timeline-text',
  getScreen: () => TimelineScreen,
};
