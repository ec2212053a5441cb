import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './androidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Takes the network from Android release builds, since the scanner library sends telemetry.
 * The release manifest outranks every other. Debug builds keep the permission, for Metro.
 */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
