// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import manifest from './package.json';
import { withNoBackups } from './plugins/withNoBackups';
import { withNoPush } from './plugins/withNoPush';
import { withOfflineRelease } from './plugins/withOfflineRelease';
import { PALETTES } from './src/theme/tokens';

const ID = 'app.tuckbox.wallet';
const cameraPermission = 'Tuckbox uses the camera to scan barcodes and photograph your cards.';
const photosPermission = 'Tuckbox copies the card photos that you pick into your encrypted vault.';
const faceIDPermission = 'Tuckbox uses Face ID to unlock your vault.';

/** What the template and libraries ask for, and Tuckbox has no use for. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Tuckbox',
  slug: 'tuckbox',
  scheme: 'tuckbox',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    bundleIdentifier: ID,
    // The jailbreak tools that jail-monkey looks for.
    infoPlist: {
      LSApplicationQueriesSchemes: ['activator', 'cydia', 'filza', 'sileo', 'undecimus', 'zbra'],
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: PALETTES.light.paper,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-notifications',
      { icon: './assets/icon-notification.png', color: PALETTES.light.accent },
    ],
    // react-native-quick-crypto needs iOS 16.4. Before Android 10, taking a photo needs shared storage.
    [
      'expo-build-properties',
      { ios: { deploymentTarget: '16.4' }, android: { minSdkVersion: 29 } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: PALETTES.light.paper,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.paper },
      },
    ],
  ],
};

export default withNoBackups(withNoPush(withOfflineRelease(config)));
