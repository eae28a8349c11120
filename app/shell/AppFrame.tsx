import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, View } from 'react-native';

import { ErrorState } from '@/components/feedback/ErrorState';
import { createThemedStyles } from '@/themes/ThemeContext';
import { size } from '@/themes/tokens';

/**
 * Centres the app on a wide window, and keeps all of it above the keyboard: neither iOS nor
 * edge-to-edge Android resizes the window.
 */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View role="main" style={styles.column}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => <ErrorState onRetry={resetErrorBoundary} />}
        >
          {children}
        </ErrorBoundary>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.tabBar },
  column: { flex: 1, width: '100%', maxWidth: size.columnWidth, backgroundColor: colors.page },
}));
