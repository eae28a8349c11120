import type { StackRoute, TabRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    TimelineEntry: { id: string };
  }
}

export const timelineRoutes: StackRoute[] = [];
export const timelineTabs: TabRoute[] = [];
