import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';

/** The action of a screen's Back button, or undefined on a tab, which has none. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return isTab ? undefined : navigation.goBack;
}
