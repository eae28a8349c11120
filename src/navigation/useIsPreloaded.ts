import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** True until the screen is first focused. Unlike `useIsFocused`, it causes no render on a blur. */
export function useIsPreloaded(): boolean {
  const navigation = useNavigation();
  const [isPreloaded, setIsPreloaded] = useState(() => !navigation.isFocused());
  useEffect(() => {
    function checkFocus(): void {
      if (navigation.isFocused()) setIsPreloaded(false);
    }
    // The focus may have arrived between the render and this effect.
    checkFocus();
    return navigation.addListener('focus', checkFocus);
  }, [navigation]);
  return isPreloaded;
}
