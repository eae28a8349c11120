import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { FieldValues } from '@waypurse/domain/records/schema';

export type Environment = Record<string, string>;

const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Valid settings for plain HTTP on a free loopback port, as behind a TLS proxy. */
export function createEnvironment(databaseUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    FILE_KEY: randomBytes(32).toString('hex'),
    // Nothing connects to it until a reset mail is requested.
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_FROM: 'Waypurse <sender@example.com>',
    TLS_PROXY_COUNT: '1',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** The shipped entry point, in a child process. */
export class ServerProcess {
  url = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly logLines: Interface;
  private readonly exit: Promise<{ exitCode: number | null; stderr: string }>;

  private constructor(environment: Environment) {
    this.child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { NODE_ENV: 'production', ...environment },
    });
    this.logLines = createInterface(this.child.stdout);
    this.exit = Promise.all([once(this.child, 'close'), text(this.child.stderr)]).then(
      ([[exitCode], stderr]) => ({ exitCode, stderr }),
    );
  }

  /** Resolves once the server listens. Rejects with its error output if it exits first. */
  static async start(environment: Environment): Promise<ServerProcess> {
    const server = new ServerProcess(environment);
    server.url = String((await server.waitForLogEntry('Listening')).url);
    return server;
  }

  waitForLogEntry(message: string): Promise<FieldValues> {
    return new Promise((resolve, reject) => {
      this.logLines.on('line', (line) => {
        if (line.includes(`"msg":"${message}"`)) resolve(JSON.parse(line));
      });
      void this.exit.then(({ exitCode, stderr }) =>
        reject(new Error(`The server exited with code ${exitCode}: ${stderr}`)),
      );
    });
  }

  /** Returns the exit code, which is null if the signal ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return (await this.exit).exitCode;
  }
}
