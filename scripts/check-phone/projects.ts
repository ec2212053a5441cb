import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP, ROOT, run } from './expo';
import { mergedPermissions } from './permissions';

const RELEASE_PERMISSIONS = [
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

void describe('native projects', () => {
  // Prebuild runs on a copy, so that it leaves a developer's own ios/ and android/ alone.
  const copy = mkdtempSync(join(tmpdir(), 'tuckbox-'));
  const read = (path: string): string => readFileSync(join(copy, path), 'utf8');
  const androidSources = join(copy, 'android/app/src');
  const manifest = (): string => read('android/app/src/main/AndroidManifest.xml');

  before(() => {
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/theme']) {
      cpSync(join(APP, entry), join(copy, entry), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    run(copy, 'expo', 'prebuild', '--no-install');
  });
  after(() => rmSync(copy, { recursive: true }));

  void test('SQLCipher is on for both platforms', () => {
    assert.match(read('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
    assert.match(read('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  });

  void test('an Android release has only the listed permissions, so no network', async () => {
    assert.deepEqual(await mergedPermissions(androidSources, 'release'), RELEASE_PERMISSIONS);
  });

  void test('an Android debug build can still reach Metro', async () => {
    assert.ok((await mergedPermissions(androidSources, 'debug')).includes('INTERNET'));
  });

  void test('Android backs up and transfers nothing', () => {
    assert.match(manifest(), /android:allowBackup="false"/);
    assert.match(manifest(), /android:dataExtractionRules="@xml\/extraction_rules"/);
    const rules = read('android/app/src/main/res/xml/extraction_rules.xml');
    for (const section of ['cloud-backup', 'device-transfer']) {
      const body = rules.split(section)[1] ?? '';
      assert.match(body, /<exclude domain="file" path="\."/);
      assert.match(body, /<exclude domain="sharedpref" path="\."/);
    }
  });

  void test('iOS leaves the vault folder out of backups', () => {
    assert.match(
      read('ios/Tuckbox/AppDelegate.swift'),
      /didFinishLaunching.+"SQLite".+isExcludedFromBackup = true/s,
    );
  });

  void test('iOS has no push entitlement or background mode', () => {
    assert.doesNotMatch(read('ios/Tuckbox/Tuckbox.entitlements'), /<key>/);
    assert.doesNotMatch(read('ios/Tuckbox/Info.plist'), /UIBackgroundModes/);
  });

  void test('iOS asks only for the camera, Face ID and photos, in our words', () => {
    const usage = /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S*)/g;
    const asked = Array.from(read('ios/Tuckbox/Info.plist').matchAll(usage), (match) =>
      match.slice(1).join(': '),
    );
    assert.deepEqual(asked.sort(), ['Camera: Tuckbox', 'FaceID: Tuckbox', 'PhotoLibrary: Tuckbox']);
  });

  void test('over-the-air updates are off', () => {
    assert.match(manifest(), /expo\.modules\.updates\.ENABLED" android:value="false"/);
    assert.match(read('ios/Tuckbox/Supporting/Expo.plist'), /EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});
