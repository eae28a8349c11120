/** Exports both release bundles, prints their sizes, and fails if one holds development code. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '../expo';
import { SAMPLE_LOGIN } from '../sample/account';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

const FORBIDDEN_SOURCES = [
  /^\/(bench|dev|server|test)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(canvaskit-wasm|idb-keyval|react-dom|react-native-web)\//,
];

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readOutput('metadata.json').toString());
  const bundlePath: string = metadata.fileMetadata[platform].bundle;

  const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;
  assert.ok(sources.includes('/phone/main.tsx'), `${bundlePath}.map lacks the entry point`);
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)),
  );
  assert.deepEqual(forbiddenSources, []);

  const bundle = readOutput(bundlePath);
  assert.ok(bundle.includes('WAYPURSE_API_URL'), `The strings of ${bundlePath} are not searchable`);
  for (const text of Object.values(SAMPLE_LOGIN)) {
    assert.ok(!bundle.includes(text), `${bundlePath} contains "${text}"`);
  }

  const megabytes = (bundle.length / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development code`);
}

async function checkBundles(): Promise<void> {
  const args = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  await runExpo({ projectDirectory: ROOT_DIRECTORY, args });
  PLATFORMS.forEach(checkBundle);
}

void checkBundles();
