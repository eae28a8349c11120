import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { type AddressInfo, isIPv6 } from 'node:net';

import type { Express } from 'express';

import { defineMessageClasses } from './messageClasses';

export interface ListenOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** PEM data. Without it, the server speaks plain HTTP. */
  tls?: { cert: Buffer; key: Buffer };
}

export interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves once the requests in flight are answered. */
  close(): Promise<void>;
}

// Longer than the usual 60 s of a proxy, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 20;

export async function startListening(
  app: Express,
  { host, port, tls }: ListenOptions,
): Promise<RunningServer> {
  const options = { ...defineMessageClasses(app), ...tls };
  const server = tls ? createHttpsServer(options, app) : createHttpServer(options, app);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      // `server.close` leaves open a keep-alive connection that becomes idle after the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
