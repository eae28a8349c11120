import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

/** The sections beneath a panel, inside the screen's side margins. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.gutter, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
