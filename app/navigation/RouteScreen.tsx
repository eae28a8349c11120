import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, createElement, type ReactNode, useDeferredValue } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { useLedger } from '@/data/ledger';
import { LedgerProvider } from '@/data/LedgerProvider';
import { useGoBack } from '@/navigation/useGoBack';

import type { StackRoute, TabRoute } from './route';

interface RouteScreenProps {
  definition: StackRoute | TabRoute;
  params: object | undefined;
}

/** A route's screen inside its own error boundary. */
export function RouteScreen({ definition, params }: RouteScreenProps): ReactNode {
  const screen = definition.getScreen() as ComponentType<Pick<RouteScreenProps, 'params'>>;
  return (
    <ErrorBoundary FallbackComponent={FailedScreen} resetKeys={[params]}>
      {createElement(screen, { params })}
    </ErrorBoundary>
  );
}

/** A `RouteScreen` with a ledger of its own, so that a hidden screen never delays the visible one. */
export function LedgerRouteScreen(props: RouteScreenProps): ReactNode {
  const isFocused = useIsFocused();
  // Navigation state updates synchronously, so this moves a preloaded screen's mount to the background.
  const isMounted = useDeferredValue(true, isFocused);
  if (!isMounted && !isFocused) return null;
  return (
    <LedgerProvider isDeferred={!isFocused}>
      <HistoryGate {...props} />
    </LedgerProvider>
  );
}

function HistoryGate(props: RouteScreenProps): ReactNode {
  const { partial } = useLedger();
  if (partial && !props.definition.acceptsPartialLedger) {
    return <LoadingState label="Opening your records" />;
  }
  return <RouteScreen {...props} />;
}

function FailedScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const goBack = useGoBack();
  return (
    <ErrorState
      onRetry={resetErrorBoundary}
      secondaryAction={goBack && { label: 'Go back', onPress: goBack }}
    />
  );
}
