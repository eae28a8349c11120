import type { ComponentType } from 'react';

import type { IconName } from '@/components/Icon';
import type { RouteParams, ScreenProps, StackParams, TabParams } from '@/navigation/params';

interface Route<Name extends keyof RouteParams> {
  name: Name;
  /** Its deep link, after `waypurse://`, such as `vehicles/:id`. */
  path: string;
  /** A function, so that with inline requires the screen's module loads when it is first opened. */
  getScreen(): ComponentType<ScreenProps<Name>>;
  /** Shows the screen during start-up, while `ledger.partial` is set. */
  acceptsPartialLedger?: boolean;
}

export type StackRoute = { [Name in keyof StackParams]: Route<Name> }[keyof StackParams];

/** A tab's `name` is also its label. */
export type TabRoute = { [Name in keyof TabParams]: Route<Name> }[keyof TabParams] & {
  icon: IconName;
};
