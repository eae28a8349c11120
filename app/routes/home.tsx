import { HomeScreen } from '@/screens/home/HomeScreen';

import type { TabRoute } from '../navigation/route';

declare module '@/navigation/params' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeTab: TabRoute = {
  name: 'Home',
  path: '',
  icon: 'home-variant',
  getScreen: () => HomeScreen,
  acceptsPartialLedger: true,
};
