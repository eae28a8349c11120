import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.waypurse';
const BRAND_COLOR = '#23524A';
const FACE_ID_PERMISSION = 'Waypurse uses Face ID to unlock your records.';

const config: ExpoConfig = {
  name: 'Waypurse',
  slug: 'waypurse',
  scheme: 'waypurse',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/ios-dark.png',
      tinted: './assets/icons/ios-tinted.png',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored cache would be unreadable, because its key never leaves the Keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      monochromeImage: './assets/icons/android-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['./plugins/withAsyncStorageLimit', { megabytes: 512 }],
    './plugins/withoutPushEntitlement',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-document-picker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Waypurse uses the camera to photograph receipts and documents.',
        photosPermission: 'Waypurse attaches the photos that you choose to your records.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/icons/android-notification.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#07110E' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.WAYPURSE_API_URL },
};

export default config;
