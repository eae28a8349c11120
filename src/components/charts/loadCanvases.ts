import { useEffect } from 'react';

import type { Device } from '@/device/device';
import { useDevice } from '@/device/DeviceContext';

export type Canvases = typeof import('./canvas');

/** Long enough for start-up to finish reading the ledger. */
const PRELOAD_DELAY_MS = 2000;

export async function loadCanvases(device: Device): Promise<Canvases> {
  await device.loadChartEngine();
  return import('./canvas');
}

/** Loads the chart modules after the first screen has settled, so that a first chart is quick. */
export function useChartPreload(): void {
  const device = useDevice();
  useEffect(() => {
    // A chart that needs the modules loads them again, and reports the failure in its own place.
    const timer = setTimeout(() => loadCanvases(device).catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);
}
