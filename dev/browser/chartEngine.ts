import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** Skia draws with CanvasKit in a browser, and reads it when its own module is evaluated. */
export async function loadChartEngine(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
