import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import type { ButtonAction } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
  /** A way out, for when retrying does not help. */
  secondaryAction?: ButtonAction;
}

/** Fills the space of content that could not be shown. */
export function ErrorState({
  title = 'Something went wrong',
  message = 'This couldn’t be shown. Your records are safe.',
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        icon="alert-circle"
        tone="negative"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
        secondaryAction={secondaryAction}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
}));
