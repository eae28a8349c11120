import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);

interface ExpoCommand {
  projectDirectory: string;
  args: string[];
  variables?: Record<string, string>;
}

/** Starts the Expo CLI with no network access and no prompts. It stops when this process exits. */
export function spawnExpo({ projectDirectory, args, variables }: ExpoCommand): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...variables,
    },
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Runs an Expo command to its end. Rejects if it fails. */
export async function runExpo(command: ExpoCommand): Promise<void> {
  const [exitCode] = await once(spawnExpo(command), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${command.args[0]} exited with code ${exitCode}`);
}
