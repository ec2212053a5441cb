import { existsSync } from 'node:fs';
import { join } from 'node:path';

import plugins from 'expo/config-plugins.js';

import { APP, run } from './expo';

interface ExpoLinks {
  readonly modules: readonly { projects: readonly { sourceDir: string }[] }[];
}

interface NativeLinks {
  readonly dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

/** The manifests of the libraries that are linked from node_modules. */
function libraryManifests(): string[] {
  const linked = (command: string): unknown =>
    JSON.parse(run(APP, 'expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const { modules } = linked('resolve') as ExpoLinks;
  const { dependencies } = linked('react-native-config') as NativeLinks;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
}

/** A build's permissions, merged as Gradle would: each manifest can remove what those before it add. */
export async function mergedPermissions(
  appSources: string,
  build: 'debug' | 'release',
): Promise<string[]> {
  const own = ['main', build].map((set) => join(appSources, set, 'AndroidManifest.xml'));
  const names = new Set<string>();
  for (const path of [...libraryManifests(), ...own].filter(existsSync)) {
    const { manifest } = (await plugins.XML.readXMLAsync({ path })) as {
      manifest: Partial<plugins.AndroidManifest['manifest']>;
    };
    for (const { $ } of [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]) {
      names[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
    }
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
