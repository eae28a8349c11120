/** Generates the native projects, and fails unless they request exactly the expected permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY, runExpo } from '../expo';
import { createTemporaryDirectory } from './temporaryDirectory';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // expo-dev-client adds this one, and a build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Works on a copy, so that a developer's own ios/ and android/ are not overwritten. */
async function generateNativeProjects(): Promise<string> {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  await runExpo({ projectDirectory, args: ['prebuild', '--no-install'] });
  return projectDirectory;
}

/** Returns the JSON that the autolinking command prints. */
function runAutolinking(command: string, platform: 'android' | 'apple'): string {
  const args = [require.resolve('expo/bin/autolinking'), command, '-p', platform, '--json'];
  return execFileSync(process.execPath, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

/** The manifests of the autolinked libraries, which Gradle merges into the app's. */
function listLibraryManifests(): string[] {
  const manifestPaths: string[] = [];
  for (const command of ['resolve', 'react-native-config']) {
    JSON.parse(runAutolinking(command, 'android'), (key, value: string) => {
      if (key === 'sourceDir') manifestPaths.push(path.join(value, MANIFEST_PATH));
    });
  }
  return manifestPaths.filter(existsSync);
}

async function checkAndroid(androidDirectory: string): Promise<void> {
  const manifestPath = path.join(androidDirectory, 'app', MANIFEST_PATH);
  const permissions = new Set<string>();
  // The app's manifest is last, because its `tools:node="remove"` overrides the libraries.
  for (const file of [...listLibraryManifests(), manifestPath]) {
    const { manifest } = await readAndroidManifestAsync(file);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  const gradleProperties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=\d+$/m);
}

function checkIos(targetDirectory: string): void {
  const [info, entitlements] = ['Info.plist', 'Waypurse.entitlements'].map((name) =>
    plist.parse(readFileSync(path.join(targetDirectory, name), 'utf8')),
  );
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(Object.keys(entitlements), []);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist has no UIApplicationSceneManifest');
  assert.match(runAutolinking('resolve', 'apple'), /"BackupExclusionSubscriber"/);
}

async function checkManifests(): Promise<void> {
  const projectDirectory = await generateNativeProjects();
  await checkAndroid(path.join(projectDirectory, 'android'));
  checkIos(path.join(projectDirectory, 'ios/Waypurse'));
  console.log('The Android and iOS manifests request exactly the expected permissions.');
}

void checkManifests();
