import type { ReactNode } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { OverlayHost } from '@/components/overlays/OverlayHost';

import { SIGNED_OUT_LINKING } from '../navigation/linking';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedOutNavigator } from '../navigation/navigators';

export function SignedOutApp(): ReactNode {
  return (
    <NavigationRoot linking={SIGNED_OUT_LINKING}>
      <OverlayHost>
        <SignedOutNavigator />
      </OverlayHost>
      <ToastHost />
    </NavigationRoot>
  );
}
