import { setTimeout } from 'node:timers/promises';

import { DEV_DIRECTORY, spawnExpo } from '../expo';

const POLL_INTERVAL_MS = 200;

async function waitForPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
    if (response) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Starts Metro, and resolves once it has built the bundle, so that the first visit is quick. */
export async function startMetro(port: number, apiUrl: string): Promise<void> {
  const metro = spawnExpo({
    projectDirectory: DEV_DIRECTORY,
    args: ['start', '--localhost', '--port', String(port)],
    variables: { EXPO_PUBLIC_API_URL: apiUrl },
  });
  metro.once('exit', (exitCode) => process.exit(exitCode ?? 1));

  const appUrl = `http://localhost:${port}`;
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(appUrl))?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no script element.`);
  const bundle = await fetch(new URL(bundlePath, appUrl));
  await bundle.arrayBuffer();
}
