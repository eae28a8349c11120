import './browser/switch.css';
// FlashList requires the whole index. That is lazy on a phone, but one long task in a browser.
import 'react-native-web';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import type { Device } from '@/device/device';

import { App } from '../app/App';
import { getApiUrl } from './browser/apiUrl';
import { biometrics } from './browser/biometrics';
import { loadChartEngine, scheduleChartPrefetch } from './browser/chartEngine';
import { connectivity } from './browser/connectivity';
import { cryptography } from './browser/cryptography';
import { DayPicker } from './browser/DayPicker';
import { files } from './browser/files';
import { getLocaleCurrency } from './browser/localeCurrency';
import { notifier } from './browser/notifier';
import { secrets } from './browser/secrets';
import { storage } from './browser/storage';
import { SystemFrame } from './browser/system/SystemFrame';
import { TimePicker } from './browser/TimePicker';

const device: Device = {
  apiUrl: getApiUrl(),
  storage,
  secrets,
  cryptography,
  connectivity,
  files,
  haptics: { play: () => {} },
  notifier,
  biometrics,
  setSwitcherProtection: () => {},
  getLocaleCurrency,
  DayPicker,
  TimePicker,
  loadChartEngine,
};

function BrowserApp(): ReactNode {
  return (
    <SystemFrame>
      <App device={device} />
    </SystemFrame>
  );
}

registerRootComponent(BrowserApp);
scheduleChartPrefetch();
