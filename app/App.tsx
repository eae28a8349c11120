import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/device/DeviceContext';
import { FONT_SOURCES } from '@/themes/fonts';
import { typography } from '@/themes/typography';

export function App({ device }: { device: Device }): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  return (
    <DeviceContext value={device}>
      {areFontsLoaded && <Text style={typography.screenTitle}>Waypurse</Text>}
    </DeviceContext>
  );
}
