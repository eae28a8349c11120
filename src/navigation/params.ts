/* eslint-disable @typescript-eslint/no-empty-object-type -- Route modules extend these interfaces. */
import type { NavigatorScreenParams } from '@react-navigation/native';

/** Params by tab name. Each module in app/routes adds its own by declaration merging. */
export interface TabParams {}

/** Params by stack screen name. Each module in app/routes adds its own by declaration merging. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteParams = StackParams & TabParams;

/** The props of the screen of route `Name`. Params from a deep link are unvalidated strings. */
export interface ScreenProps<Name extends keyof RouteParams> {
  params: RouteParams[Name];
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
