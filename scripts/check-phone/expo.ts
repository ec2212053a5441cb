import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'apps/mobile');

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Runs one of the installed tools, and returns what it printed. */
export function run(folder: string, ...command: string[]): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
