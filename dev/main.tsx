import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import type { Device } from '@/device/device';

import { App } from '../app/App';
import { getApiUrl } from './browser/apiUrl';
import { loadChartEngine } from './browser/chartEngine';
import { connectivity } from './browser/connectivity';
import { cryptography } from './browser/cryptography';
import { DayPicker } from './browser/DayPicker';
import { files } from './browser/files';
import { getLocaleCurrency } from './browser/localeCurrency';
import { secrets } from './browser/secrets';
import { storage } from './browser/storage';
import { TimePicker } from './browser/TimePicker';

const device: Device = {
  apiUrl: getApiUrl(),
  storage,
  secrets,
  cryptography,
  connectivity,
  files,
  haptics: { play: () => {} },
  getLocaleCurrency,
  DayPicker,
  TimePicker,
  loadChartEngine,
};

function BrowserApp(): ReactNode {
  return <App device={device} />;
}

registerRootComponent(BrowserApp);
