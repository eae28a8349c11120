import { startServer } from '@waypurse/server/src/startServer';

import { SAMPLE_LOGIN } from '../../dev/sample/account';

export const CREDENTIALS = { email: 'owner@formats.invalid', password: SAMPLE_LOGIN.password };
export const FILE_CONTENT = Buffer.from('%PDF-1.4\nA stored document\n%%EOF\n');

/** The shipped server, with the keys under which every sample is stored. */
export function startSampleServer(databaseUrl) {
  const keys = { tokenSecret: '0'.repeat(32), fileKey: Buffer.alloc(32) };
  return startServer({
    settings: { databaseUrl, host: '127.0.0.1', port: 0, ...keys },
    mailer: { sendMail: async () => {} },
  });
}
