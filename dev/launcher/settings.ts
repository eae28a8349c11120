import { once } from 'node:events';
import { createServer } from 'node:net';

export const HOST = '127.0.0.1';

export interface DevSettings {
  apiPort: number;
  appPort: number;
  databaseUrl: string;
}

async function readFreePort(variable: string, defaultPort: number): Promise<number> {
  const environment = process.env;
  const port = Number(environment[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variable} must be a port from 1 to 65535, got "${environment[variable]}".`);
  }
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is not available. Set ${variable} to another port.`);
  });
  await once(server.close(), 'close');
  return port;
}

export async function readDevSettings(): Promise<DevSettings> {
  return {
    apiPort: await readFreePort('API_PORT', 4000),
    appPort: await readFreePort('APP_PORT', 8081),
    databaseUrl:
      process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/waypurse_dev',
  };
}
