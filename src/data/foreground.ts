import { AppState } from 'react-native';

/** Calls `listener` each time that the app becomes active. Returns a function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
