/** `npm run dev`, and with `--preview`, `npm run preview`. */
import { parseArgs } from 'node:util';

import { createSampleAccountIfMissing, SAMPLE_LOGIN } from '../sample/account';
import { startDevApi } from './api';
import { startMetro } from './metro';
import { startPreview } from './preview';
import { readDevSettings } from './settings';

async function startWaypurse(): Promise<void> {
  const { values: options } = parseArgs({ options: { preview: { type: 'boolean' } } });
  const settings = await readDevSettings();
  const api = await startDevApi(settings);
  await createSampleAccountIfMissing(api.url);
  const startApp = options.preview ? startPreview : startMetro;
  await startApp(settings.appPort, api.url);

  console.log(`
Waypurse is running. Press Ctrl-C to stop.

  App       http://localhost:${settings.appPort}
  API       ${api.url}
  Email     ${SAMPLE_LOGIN.email}
  Password  ${SAMPLE_LOGIN.password}
`);
}

// The default signal handlers skip the `exit` event, on which Metro is stopped.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

startWaypurse().catch((error: Error) => {
  console.error(error.message, error.cause ?? '');
  process.exit(1);
});
