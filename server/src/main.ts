import { once } from 'node:events';

import { createTransport } from 'nodemailer';
import { pino } from 'pino';

import { readSettings } from './settings';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.logLevel });
  const mailer = createTransport(settings.smtpUrl, { from: settings.mailFrom });
  const server = await startServer({ settings, mailer, logger });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ url: server.url }, 'Listening');

  await stopSignal;
  logger.info('Draining');
  // There is no `process.exit`, so that a mail in transit is still delivered.
  await server.close();
}

runServer().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `The Waypurse server cannot run. ${error.message || error.code}`,
    error.cause ?? '',
  );
  process.exitCode = 1;
});
