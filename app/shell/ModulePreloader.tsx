import { BottomSheetView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useFormik } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useLedger } from '@/data/ledger';

import { TAB_ROUTES } from '../routes';

const STEP_INTERVAL_MS = 30;

// With inline requires, the first use of an import evaluates its module.
const MODULE_LOADERS: (() => unknown)[] = [
  () => useSharedValue,
  () => FlashList,
  () => BottomSheetView,
  () => useFormik,
  ...TAB_ROUTES.map(({ getScreen }) => getScreen),
];

/** Once start-up is over, evaluates what the first tap is likely to need, one module a task. */
export function ModulePreloader(): ReactNode {
  const isHistoryLoaded = !useLedger().partial;
  useEffect(() => {
    if (!isHistoryLoaded) return;
    const timers = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, (index + 1) * STEP_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isHistoryLoaded]);
  return null;
}
