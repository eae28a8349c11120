import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/navigation/params';

import { authRoutes } from '../routes/auth';
import { STACK_ROUTES, TAB_ROUTES } from '../routes/index';

const PREFIXES = ['waypurse://'];

function mapPaths(routes: readonly { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const SIGNED_OUT_LINKING: LinkingOptions<StackParams> = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'SignIn', screens: mapPaths(authRoutes) },
};

export const SIGNED_IN_LINKING: LinkingOptions<StackParams> = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
  },
};
