import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** Adds a file of our own under android/app/src. */
export function withAndroidFile(config: ExpoConfig, path: string, contents: string): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, contents);
      return mod;
    },
  ]);
}
