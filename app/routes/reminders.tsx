import { RemindersScreen } from '@/screens/reminders/RemindersScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Reminders: { id?: string } | undefined;
  }
}

export const reminderRoutes: StackRoute[] = [
  { name: 'Reminders', path: 'reminders', getScreen: () => RemindersScreen },
];
