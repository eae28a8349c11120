import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useIsHistoryLoaded } from '@/data/LedgerProvider';

import { expensesTab } from '../routes/expenses';
import { TAB_ROUTES } from '../routes/index';

/** About one frame, so that input is handled between two steps. */
const STEP_INTERVAL_MS = 16;

// With inline requires, the first use of an import evaluates its module.
const MODULE_LOADERS: (() => unknown)[] = [
  () => withSpring,
  () => useAnimatedStyle,
  () => FlashList,
  () => GestureDetector,
  () => BottomSheetView,
  () => useFormik,
  ...TAB_ROUTES.map(({ getScreen }) => getScreen),
];

/** After start-up, evaluates what a first tap is likely to need, then renders the Expenses tab. */
export function usePreloading(navigation: BottomTabBarProps['navigation']): void {
  const isHistoryLoaded = useIsHistoryLoaded();
  const preloadExpensesTab = useEffectEvent(() => {
    // A preload replaces the route's params, which a link may have set by now.
    const route = navigation.getState().routes.find(({ name }) => name === expensesTab.name);
    navigation.preload(expensesTab.name, route?.params);
  });

  useEffect(() => {
    if (!isHistoryLoaded) return;
    const remainingLoaders = [...MODULE_LOADERS];
    const timer = setInterval(() => {
      const loadModule = remainingLoaders.shift();
      if (loadModule) return loadModule();
      clearInterval(timer);
      preloadExpensesTab();
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHistoryLoaded]);
}
