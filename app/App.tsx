import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/auth/SessionProvider';
import type { Device } from '@/device/device';
import { DeviceContext } from '@/device/DeviceContext';

import { AppFrame } from './shell/AppFrame';
import { SessionGate } from './shell/SessionGate';
import { ThemeProvider } from './shell/ThemeProvider';

void preventAutoHideAsync();

export function App({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <SessionProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <AppFrame>
                <SessionGate />
              </AppFrame>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionProvider>
    </DeviceContext>
  );
}
