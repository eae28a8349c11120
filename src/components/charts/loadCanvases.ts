import type { Device } from '@/device/device';

export type Canvases = typeof import('./canvas');

export async function loadCanvases(device: Device): Promise<Canvases> {
  await device.loadChartEngine();
  return import('./canvas');
}
