import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import type { Device } from '@/device/device';

import { App } from '../app/App';
import { parseApiUrl } from './apiUrl';
import { biometrics } from './biometrics';
import { createConnectivity } from './connectivity';
import { cryptography } from './cryptography';
import { files } from './files';
import { haptics } from './haptics';
import { createNotifier } from './notifier';
import { DayPicker, TimePicker } from './pickers';
import { secrets } from './secrets';
import { setSwitcherProtection } from './switcherProtection';

const device: Device = {
  apiUrl: parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { allowHttp: __DEV__ }),
  storage: AsyncStorage,
  secrets,
  cryptography,
  connectivity: createConnectivity(),
  files,
  haptics,
  notifier: createNotifier(),
  biometrics,
  setSwitcherProtection,
  getLocaleCurrency: () => getLocales()[0].currencyCode,
  DayPicker,
  TimePicker,
  // Skia is linked into the binary.
  loadChartEngine: () => Promise.resolve(),
};

function PhoneApp(): ReactNode {
  return <App device={device} />;
}

registerRootComponent(PhoneApp);
