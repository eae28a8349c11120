import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/device/device';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not stop the app from sending requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
