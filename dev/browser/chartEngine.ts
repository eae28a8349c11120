import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** Long enough for start-up to finish reading the ledger. */
const PREFETCH_DELAY_MS = 2000;

let engineUrl = canvasKitUrl;

function importLoader(): Promise<typeof import('@shopify/react-native-skia/lib/module/web')> {
  return import('@shopify/react-native-skia/lib/module/web');
}

/** Skia draws with CanvasKit in a browser, and reads it when its own module is evaluated. */
export async function loadChartEngine(): Promise<void> {
  const { LoadSkiaWeb } = await importLoader();
  await LoadSkiaWeb({ locateFile: () => engineUrl });
}

async function downloadCharts(): Promise<void> {
  // With inline requires, importing the canvases' index does not yet evaluate Skia.
  await Promise.all([importLoader(), import('@/components/charts/canvas')]);
  const response = await fetch(canvasKitUrl);
  if (response.ok) engineUrl = URL.createObjectURL(await response.blob());
}

/** Downloads the charts' code without running it, so that they work offline as on a phone. */
export function scheduleChartPrefetch(): void {
  // If this fails, the first chart downloads them, and reports a failure in its own place.
  setTimeout(() => downloadCharts().catch(() => undefined), PREFETCH_DELAY_MS);
}
