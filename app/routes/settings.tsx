import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { StackRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface StackParams {
    Settings: undefined;
  }
}

export const settingsRoutes: StackRoute[] = [
  { name: 'Settings', path: 'settings', getScreen: () => SettingsScreen },
];
