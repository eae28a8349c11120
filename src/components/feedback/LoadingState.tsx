import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import { BrandMark } from '../BrandMark';
import { Text } from '../Text';

/** Fills a screen or sheet while it waits. `label` says for what. */
export function LoadingState({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <BrandMark size="lg" />
      <Text variant="label" align="center">
        {label}
      </Text>
      <ActivityIndicator aria-hidden color={colors.brand} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.page,
  },
}));
