import type { RunningServer } from '@waypurse/server/src/http/listen';
import type { Mailer } from '@waypurse/server/src/mail/mailer';
import { startServer } from '@waypurse/server/src/startServer';

import { createDatabaseIfMissing } from './database';
import { type DevSettings, HOST } from './settings';

// Constant, so that sessions and stored files outlive a restart. The API listens on loopback only.
const TOKEN_SECRET = 'development-token-secret-not-for-production';
const FILE_KEY = Buffer.alloc(32, 'development');

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

export async function startDevApi({
  apiPort,
  appPort,
  databaseUrl,
}: DevSettings): Promise<RunningServer> {
  await createDatabaseIfMissing(databaseUrl);
  return startServer({
    settings: {
      host: HOST,
      port: apiPort,
      databaseUrl,
      tokenSecret: TOKEN_SECRET,
      fileKey: FILE_KEY,
    },
    mailer: consoleMailer,
    corsOrigins: [`http://localhost:${appPort}`, `http://${HOST}:${appPort}`],
  });
}
