import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);

type Variables = Record<string, string>;

/** Starts the Expo CLI with no network access and no prompts. */
export function spawnExpo(args: string[], variables: Variables = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...variables,
    },
  });
}

/** Runs an Expo command to its end. Rejects if it fails. */
export async function runExpo(args: string[], variables?: Variables): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, variables), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
}
