import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { openSheet } from '@/components/overlays/overlayStore';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { useDevice } from '@/device/DeviceContext';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, motion, radius, shadow, size, spacing } from '@/themes/tokens';

import { TAB_ROUTES } from '../routes/index';
import { TabButton } from './TabButton';
import { usePreloading } from './usePreloading';

/** The tabs, half on each side of the button that adds an expense. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();
  const isKeyboardVisible = useIsKeyboardVisible();
  usePreloading(navigation);
  if (isKeyboardVisible) return null;

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    haptics.play('selection');
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  }

  function addExpense(): void {
    haptics.play('impact');
    openSheet(ExpenseEditor, {});
  }

  const tabs = TAB_ROUTES.map(({ name, icon }, index) => (
    <TabButton
      key={name}
      label={name}
      icon={icon}
      isSelected={index === state.index}
      onPress={() => selectTab(index)}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
      </View>
      <Pressable
        role="button"
        aria-label="Add expense"
        onPress={addExpense}
        style={({ pressed }) => [styles.addButton, pressed && styles.pressed]}
      >
        <Icon name="plus" size="xl" color="onBrand" />
      </Pressable>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: borderWidth.container,
    borderColor: colors.outline,
    backgroundColor: colors.tabBar,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: `${shadow.raised} ${colors.brandGlow}`,
  },
  pressed: { transform: [{ scale: motion.pressedScale }] },
}));
