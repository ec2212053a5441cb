import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';

import { FONTS } from '../../apps/mobile/src/theme/tokens';
import { APP, run } from './expo';

const LIBRARIES = `@gorhom/bottom-sheet @noble/ciphers @noble/hashes
  @react-native-community/datetimepicker bwip-js expo-brightness expo-camera expo-crypto
  expo-document-picker expo-file-system expo-font expo-image-manipulator expo-image-picker
  expo-linking expo-local-authentication expo-notifications expo-router expo-screen-capture
  expo-secure-store expo-sharing expo-sqlite expo-status-bar jail-monkey
  react-native-gesture-handler react-native-mmkv react-native-qrcode-svg react-native-quick-crypto
  react-native-reanimated react-native-safe-area-context react-native-screens react-native-svg
  react-native-toast-message zustand`.split(/\s+/);
const BROWSER_ONLY = ['@7mind.io/sqlcipher-wasm', 'react-native-web', 'zxing-wasm'];

interface SourceMap {
  readonly sources: readonly string[];
  readonly sourcesContent: readonly string[];
}

function sourceMapsOf(platform: string): SourceMap[] {
  const folder = join(APP, 'dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')) as SourceMap);
}

/** Module paths from the source map, as the bundle's own text would prove nothing. */
const modulesOf = (platform: string): string[] =>
  sourceMapsOf(platform).flatMap(({ sources }) => sources);

const holds = (modules: readonly string[], library: string): boolean =>
  modules.some((path) => path.includes(`/node_modules/${library}/`));

void describe('bundles', () => {
  before(() => {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    run(APP, 'expo', 'export', '--source-maps', ...bytecode);
  });

  for (const platform of ['ios', 'android']) {
    void test(`${platform} holds the app, and nothing from dev/ or test/`, () => {
      const modules = modulesOf(platform);
      const own = modules.filter((path) => !path.includes('/node_modules/'));
      assert.ok(own.includes('/apps/mobile/index.tsx'));
      assert.ok(own.includes('/apps/mobile/app/barcode.tsx'));
      assert.ok(own.includes('/packages/core/src/keys/keyring.ts'));
      assert.deepEqual(
        own.filter((path) => /^\/(dev|test|bench|scripts)\//.test(path)),
        [],
      );
      assert.deepEqual(
        BROWSER_ONLY.filter((library) => holds(modules, library)),
        [],
      );
    });

    void test(`${platform} has compiled styles that use our fonts`, () => {
      const styles = sourceMapsOf(platform)
        .flatMap(({ sources, sourcesContent }) =>
          sourcesContent.filter((_, index) => sources[index]?.includes(`/.cache/${platform}`)),
        )
        .join();
      assert.deepEqual(
        Object.values(FONTS).filter((family) => !styles.includes(family)),
        [],
      );
    });

    void test(`${platform} holds every library that the app relies on`, () => {
      const modules = modulesOf(platform);
      assert.deepEqual(
        LIBRARIES.filter((library) => !holds(modules, library)),
        [],
      );
    });
  }
});
