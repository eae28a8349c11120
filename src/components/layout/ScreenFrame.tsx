import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

/** Fills the status bar's area with the panel colour, and keeps scrolling content below it. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      {children}
    </View>
  );
}

/** The padding that ends a screen's content. A tab bar already clears the home indicator. */
export function useBottomPadding(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return spacing.xl + (hasTabBar ? 0 : insets.bottom);
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.panel },
}));
