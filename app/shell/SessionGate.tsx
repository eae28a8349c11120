import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useSession, useSessionState } from '@/auth/SessionProvider';
import { ErrorState } from '@/components/feedback/ErrorState';
import { FONT_SOURCES } from '@/themes/fonts';

import { ReanimatedWarmUp } from './ReanimatedWarmUp';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

/** Holds the splash screen until the fonts and the session are ready, then shows the right app. */
export function SessionGate(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <ReanimatedWarmUp />;
  if (state.status === 'signedIn') {
    return <SignedInApp account={state.account} isPasswordVerified={state.isPasswordVerified} />;
  }
  if (state.status === 'signedOut') return <SignedOutApp />;
  return (
    <ErrorState
      title="Waypurse can’t read its storage"
      message="Check that your phone has free space, then try again."
      onRetry={() => session.restoreSession()}
    />
  );
}
