import { EventScreen } from '@/screens/events/EventScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Events: undefined;
    Event: { id: string };
  }
}

export const eventRoutes: StackRoute[] = [
  { name: 'Events', path: 'events', getScreen: () => EventsScreen },
  { name: 'Event', path: 'events/:id', getScreen: () => EventScreen },
];
