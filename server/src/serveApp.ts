import { createApp } from './app';
import { type ListenOptions, type RunningServer, startListening } from './http/listen';
import type { AppParts } from './parts';

/** Serves the API on `parts.store`, and closes that store when the server stops. */
export async function serveApp(parts: AppParts, options: ListenOptions): Promise<RunningServer> {
  try {
    const listener = await startListening(createApp(parts), options);
    return {
      url: listener.url,
      async close() {
        await listener.close();
        await parts.store.close();
      },
    };
  } catch (error) {
    await parts.store.close();
    throw error;
  }
}
