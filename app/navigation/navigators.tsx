import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { authRoutes } from '../routes/auth';
import { STACK_ROUTES, TAB_ROUTES } from '../routes/index';
import { LedgerRouteScreen, RouteScreen } from './RouteScreen';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTES.map((definition) => (
        <Tabs.Screen key={definition.name} name={definition.name}>
          {({ route }) => <LedgerRouteScreen definition={definition} params={route.params} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function SignedInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map((definition) => (
        <Stack.Screen key={definition.name} name={definition.name}>
          {({ route }) => <LedgerRouteScreen definition={definition} params={route.params} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {authRoutes.map((definition) => (
        <Stack.Screen key={definition.name} name={definition.name}>
          {({ route }) => <RouteScreen definition={definition} params={route.params} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
