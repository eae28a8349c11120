import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android has no "will" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      // iOS also sends this event, with no height, for an input that suppresses the keyboard.
      Keyboard.addListener(SHOW_EVENT, (event) => setIsVisible(event.endCoordinates.height > 0)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
